import { useWatch } from 'react-hook-form';
import { ChoiceChips } from '../../shared/ui/ChoiceChips';
import type { FormControl } from '../../shared/ui/form/formControl';
import type { Option } from '../../shared/ui/option';

type FollowUpFields = { title: string; dueDate: string };

type FieldShortcutsProps = {
  form: FormControl<FollowUpFields>;
  name: keyof FollowUpFields;
  label: string;
  options: Option<string>[];
};

/** Chips that fill a text field of the follow-up form, and mark the one that it holds. */
export const FieldShortcuts = ({ form, name, ...chipProps }: FieldShortcutsProps) => (
  <ChoiceChips
    {...chipProps}
    value={useWatch({ control: form.control, name })}
    onChange={text => form.setValue(name, text, { shouldDirty: true, shouldValidate: true })}
  />
);
