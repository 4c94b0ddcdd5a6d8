import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { createFormControl, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as v from 'valibot';
import { useIsDialogOpen } from '../overlay/DialogProvider';
import { useAsyncAction } from '../useAsyncAction';
import { useDelayedFlag } from '../useDelayedFlag';
import { FormHost } from './FormHost';

type FormScreenOptions<Values extends FieldValues, Output> = {
  schema: v.GenericSchema<Values, Output>;
  defaultValues: DefaultValues<Values>;
  /** Stores `output`, then calls `close`. A rejection keeps the form and shows an error toast. */
  onSave: (output: Output, close: CloseForm) => Promise<void>;
};

/** Leaves without the discard question: back by default, or through `navigate` if given. */
type CloseForm = (navigate?: () => void) => void;

/**
 * Form state for a route. It validates, saves once per double tap, and asks before discarding.
 * The caller passes `formScreenProps` to `FormScreen`.
 */
export const useFormScreen = <Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSave,
}: FormScreenOptions<Values, Output>) => {
  const navigation = useNavigation();
  const isDialogOpen = useIsDialogOpen();
  const resolver = standardSchemaResolver<Values, unknown, Output>(schema);
  const [form] = useState(() => createFormControl({ resolver, defaultValues }).formControl);
  // The screen stays mounted and tappable during its closing transition.
  const isClosedRef = useRef(false);

  const close: CloseForm = (navigate = navigation.goBack) => {
    if (!isClosedRef.current) {
      isClosedRef.current = true;
      navigate();
    }
  };

  const [submit, isSlow] = useAsyncAction(async () => {
    if (!isClosedRef.current) {
      await form.handleSubmit(output => onSave(output, close))();
    }
  });

  const formScreenProps = {
    onSubmit: submit,
    // Time spent in a dialog of `onSave` is the user's, so the delay starts again when it closes.
    isSubmitSlow: useDelayedFlag(isSlow && !isDialogOpen),
    formHost: <FormHost formControl={form} resolver={resolver} isClosedRef={isClosedRef} />,
  };

  return { form, formScreenProps, submit, close };
};
