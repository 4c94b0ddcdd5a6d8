import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type * as v from 'valibot';
import { t } from '../../i18n/translate';
import { useDialog, useIsDialogOpen } from '../overlay/DialogProvider';
import { useAsyncAction } from '../useAsyncAction';

type FormScreenOptions<Values extends FieldValues, Output> = {
  schema: v.GenericSchema<Values, Output>;
  defaultValues: DefaultValues<Values>;
  /** Stores `output`, then calls `close`. A rejection keeps the form and shows an error toast. */
  onSave: (output: Output, close: CloseForm) => Promise<void>;
};

/** Leaves without the discard question: back by default, or through `navigate` if given. */
type CloseForm = (navigate?: () => void) => void;

/** Form state for a route. It validates, saves once per double tap, and asks before discarding. */
export const useFormScreen = <Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSave,
}: FormScreenOptions<Values, Output>) => {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const isDialogOpen = useIsDialogOpen();
  const form = useForm<Values, unknown, Output>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
  // The screen stays mounted and tappable during its closing transition.
  const isClosedRef = useRef(false);

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const result = isClosedRef.current
      ? 'confirm'
      : await showDialog({
          title: t('common.discard.title'),
          message: t('common.discard.message'),
          confirmLabel: t('common.discard.confirm'),
          cancelLabel: t('common.discard.cancel'),
          isDestructive: true,
        });
    if (result === 'confirm') {
      navigation.dispatch(data.action);
    }
  });

  const close: CloseForm = (navigate = navigation.goBack) => {
    if (!isClosedRef.current) {
      isClosedRef.current = true;
      navigate();
    }
  };

  const [submit, isPending] = useAsyncAction(async () => {
    if (!isClosedRef.current) {
      await form.handleSubmit(output => onSave(output, close))();
    }
  });

  // While `onSave` awaits a dialog, the form is waiting for the user and shows no spinner.
  const isSubmitting = isPending && !isDialogOpen;

  return { form, submit, isSubmitting, close };
};
