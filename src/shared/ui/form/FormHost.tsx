import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';
import { type FieldValues, type Resolver, useForm } from 'react-hook-form';
import { t } from '../../i18n/translate';
import { useDialog } from '../overlay/DialogProvider';
import type { FormControl } from './formControl';

type FormHostProps<Values extends FieldValues, Output> = {
  formControl: FormControl<Values, Output>;
  resolver: Resolver<Values, unknown, Output>;
  /** While it holds true, leaving needs no confirmation. */
  isClosedRef: RefObject<boolean>;
};

/**
 * Runs `useForm`, and asks before changes are discarded. It is a component without output, because
 * `useForm` renders its caller again after mounting and on the first edit.
 */
export const FormHost = <Values extends FieldValues, Output>({
  formControl,
  resolver,
  isClosedRef,
}: FormHostProps<Values, Output>) => {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { formState } = useForm({ formControl, resolver });

  usePreventRemove(formState.isDirty, async ({ data }) => {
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

  return null;
};
