import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { isFieldShown } from '../../features/wizard/questionSchemas';
import type { WizardContext } from '../../features/wizard/wizardContext';
import type { FieldName, WizardValues } from '../../features/wizard/wizardValues';
import type { wizard } from '../../shared/i18n/en/wizard';
import { t } from '../../shared/i18n/translate';
import { radius, spacing } from '../../shared/theme/metrics';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { FieldError } from '../../shared/ui/form/FieldFrame';
import { FormTextField, FormToggleRow } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import type { TextFieldProps } from '../../shared/ui/form/TextField';
import type { Option } from '../../shared/ui/option';
import { OptionCards } from '../../shared/ui/OptionCards';
import type { ToggleRowProps } from '../../shared/ui/ToggleRow';

// Controls that several questions share. Each reads the question's form from its FormProvider.

export type QuestionProps = {
  context: WizardContext;
  /** False for a question that is rendered under another one, or that the user resumes. */
  canAutoFocus: boolean;
};

export const useQuestionControl = () => useFormContext<WizardValues>().control;

/** Renders the caller only when the result changes. */
export const useIsFieldShown = (name: FieldName, context: WizardContext): boolean =>
  useWatch({
    control: useQuestionControl(),
    compute: (values: WizardValues) => isFieldShown(name, { ...context, values }),
  });

type OptionCardsFieldProps = { name: FieldName; label: string; options: Option<unknown>[] };

export const OptionCardsField = ({ name, label, options }: OptionCardsFieldProps) => {
  const { field, fieldState } = useController({ control: useQuestionControl(), name });
  return (
    <>
      <FieldError message={fieldState.error?.message} />
      <OptionCards label={label} options={options} value={field.value} onChange={field.onChange} />
    </>
  );
};

type QuestionTextFieldProps = Omit<TextFieldProps, 'label' | 'value' | 'onChangeText' | 'error'> & {
  name: FieldName & keyof typeof wizard.fields;
};

export const QuestionTextField = (props: QuestionTextFieldProps) => (
  <FormTextField
    control={useQuestionControl()}
    label={t(`wizard.fields.${props.name}`)}
    {...props}
  />
);

type ParagraphFieldProps = {
  name: FieldName;
  label: string;
  example: string;
  isOptional?: boolean;
  autoFocus?: boolean;
};

export const ParagraphField = ({ example, ...fieldProps }: ParagraphFieldProps) => (
  <FormTextField
    control={useQuestionControl()}
    hint={t('wizard.example', { example })}
    {...inputPresets.paragraph}
    {...fieldProps}
  />
);

type ToggleCardFieldProps = Pick<ToggleRowProps, 'role' | 'label' | 'description'> & {
  name: FieldName;
};

export const ToggleCardField = (props: ToggleCardFieldProps) => (
  <View style={useStyles().toggleCard}>
    <FormToggleRow control={useQuestionControl()} {...props} />
  </View>
);

const useStyles = createThemedStyles(colors => ({
  toggleCard: {
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
}));
