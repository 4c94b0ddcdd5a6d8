import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** The methods of a form. A component that needs its state calls `useFormState`. */
export type FormControl<Values extends FieldValues, Output = Values> = Omit<
  UseFormReturn<Values, unknown, Output>,
  'formState'
>;
