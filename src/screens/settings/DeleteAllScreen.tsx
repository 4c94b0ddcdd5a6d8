import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { selectHasRecords } from '../../features/backup/recordCounts';
import { deleteAllData, deleteAllFormSchema } from '../../features/settings/deleteAllData';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import { Banner } from '../../shared/ui/Banner';
import { FormTextField } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { FormScreen } from '../../shared/ui/screen/FormScreen';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { useProgressOverlay } from '../backup/useProgressOverlay';

type DeleteAllScreenProps = { onBackUp?: () => void; onDeleted?: () => void };

/** It does not use `useFormScreen`, because leaving must not ask about discarding the typed word. */
export const DeleteAllScreen = ({ onBackUp, onDeleted }: DeleteAllScreenProps) => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const hasRecords = useAppSelector(selectHasRecords);
  const { trackProgress, progressOverlay } = useProgressOverlay();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(deleteAllFormSchema),
    defaultValues: { confirmation: '' },
  });

  const deleteData = async () => {
    Keyboard.dismiss();
    const { isCleanupComplete } = await trackProgress(
      t('settings.deleteAll.progress'),
      dispatch(deleteAllData()),
    );
    showToast(
      isCleanupComplete
        ? { message: t('settings.deleteAll.done') }
        : { tone: 'error', message: t('settings.deleteAll.cleanupFailed') },
    );
    onDeleted?.();
  };
  const [submit, isSubmitSlow] = useAsyncAction(
    () => handleSubmit(deleteData)(),
    t('settings.deleteAll.failed'),
  );

  return (
    <FormScreen
      title={t('settings.deleteAll.title')}
      submitLabel={t('settings.deleteAll.submit')}
      submitVariant="destructive"
      onSubmit={submit}
      isSubmitSlow={isSubmitSlow}
      formHost={null}
    >
      <Banner
        icon={TriangleAlert}
        tone="error"
        title={t('settings.deleteAll.heading')}
        message={t('settings.deleteAll.message')}
        actions={
          onBackUp && hasRecords
            ? [{ label: t('settings.deleteAll.backUpFirst'), onPress: onBackUp }]
            : undefined
        }
      />
      <FormTextField
        control={control}
        name="confirmation"
        label={t('settings.deleteAll.confirmationLabel')}
        {...inputPresets.identifier}
        isLastField
      />
      {progressOverlay}
    </FormScreen>
  );
};
