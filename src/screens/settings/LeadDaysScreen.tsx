import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { leadDaysFormSchema, toLeadDaysFormValues } from '../../features/settings/leadDays';
import { MAX_LEAD_DAYS } from '../../features/settings/settings';
import { updateSettings } from '../../features/settings/updateSettings';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { selectSettings } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { FormTextField } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import { useFormScreen } from '../../shared/ui/form/useFormScreen';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { FormScreen } from '../../shared/ui/screen/FormScreen';
import { LeadDayCheckboxes } from '../../widgets/settings/LeadDayCheckboxes';

export const LeadDaysScreen = () => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { reminderLeadDays } = useAppSelector(selectSettings);
  const { form, formScreenProps } = useFormScreen({
    schema: leadDaysFormSchema,
    defaultValues: toLeadDaysFormValues(reminderLeadDays),
    onSave: async (settings, close) => {
      await dispatch(updateSettings(settings));
      showToast({ message: t('settings.leadDays.saved') });
      close();
    },
  });
  return (
    <FormScreen title={t('settings.leadDays.title')} {...formScreenProps}>
      <AppText color="neutral" style={styles.question}>
        {t('settings.leadDays.question')}
      </AppText>
      <Controller
        control={form.control}
        name="presetDays"
        rules={{ deps: 'customDays' }}
        render={({ field }) => <LeadDayCheckboxes value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={form.control}
        name="customDays"
        label={t('settings.leadDays.customLabel')}
        hint={t('settings.leadDays.customHint', { maximum: MAX_LEAD_DAYS })}
        {...inputPresets.numberList}
        isOptional
        isLastField
      />
    </FormScreen>
  );
};

const styles = StyleSheet.create({ question: { paddingHorizontal: spacing.lg } });
