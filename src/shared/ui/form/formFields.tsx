import { useContext, useImperativeHandle, useRef } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceChips } from '../ChoiceChips';
import { RevealContext } from '../screen/RevealContext';
import { ToggleRow, type ToggleRowProps } from '../ToggleRow';
import { DateField, type DateFieldProps } from './DateField';
import { FieldFrame } from './FieldFrame';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';

// Fields bound to react-hook-form. Each subscribes alone, so a keystroke renders one field.

type Binding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

const useTextBinding = <Values extends FieldValues, Output>(binding: Binding<Values, Output>) => {
  const { field, fieldState } = useController(binding);
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    error: fieldState.error?.message,
  };
};

export const FormTextField = <Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Binding<Values, Output> & Unbound<TextFieldProps>) => (
  <TextField {...fieldProps} {...useTextBinding({ control, name })} />
);

export const FormDateField = <Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Binding<Values, Output> & Unbound<DateFieldProps>) => (
  <DateField {...fieldProps} {...useTextBinding({ control, name })} />
);

type FormChoiceFieldProps<Value> = Unbound<SelectFieldProps<Value>> & {
  /** `chips` shows every option inline; `sheet` opens them on demand. */
  presentation: 'chips' | 'sheet';
  onValueChange?: (value: Value) => void;
};

export const FormChoiceField = <Values extends FieldValues, Output, Value>({
  control,
  name,
  presentation,
  options,
  onValueChange,
  ...labelProps
}: Binding<Values, Output> & FormChoiceFieldProps<Value>) => {
  const { field, fieldState } = useController({ control, name });
  const revealView = useContext(RevealContext);
  const viewRef = useRef<View>(null);
  // react-hook-form focuses the first invalid field. A choice takes no focus, so it scrolls instead.
  useImperativeHandle(field.ref, () => ({ focus: () => revealView(viewRef.current) }), [
    revealView,
  ]);

  const error = fieldState.error?.message;
  const choiceProps = {
    options,
    value: field.value as Value,
    onChange: (value: Value) => {
      field.onChange(value);
      onValueChange?.(value);
    },
  };
  return (
    <View ref={viewRef} collapsable={false}>
      {presentation === 'sheet' ? (
        <SelectField {...labelProps} {...choiceProps} error={error} />
      ) : (
        <FieldFrame {...labelProps} error={error}>
          <ChoiceChips label={labelProps.label} {...choiceProps} />
        </FieldFrame>
      )}
    </View>
  );
};

export const FormToggleRow = <Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Binding<Values, Output> & Unbound<ToggleRowProps>) => {
  const { field } = useController({ control, name });
  return <ToggleRow {...rowProps} value={field.value} onChange={field.onChange} />;
};
