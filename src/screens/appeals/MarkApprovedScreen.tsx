import Info from 'lucide-react-native/icons/info';
import { createApprovalSchema } from '../../features/appeals/appealFormSchemas';
import { selectAppealPrescription } from '../../features/appeals/appealSelectors';
import { approveAppeal } from '../../features/appeals/statusThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { formatDateInput } from '../../shared/dateInput';
import { t } from '../../shared/i18n/translate';
import { Banner } from '../../shared/ui/Banner';
import { FormDateField, FormTextField } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import { useFormScreen } from '../../shared/ui/form/useFormScreen';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { FormScreen } from '../../shared/ui/screen/FormScreen';
import { AppealFormIntro } from '../../widgets/appeals/AppealFormIntro';
import { type AppealFormProps, createAppealFormScreen } from './createAppealFormScreen';

const MarkApprovedForm = ({ appeal, locale, today }: AppealFormProps) => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const prescription = useAppSelector(state => selectAppealPrescription(state, appeal));
  // The new approval replaces an expired authorization, so only a current one is prefilled.
  const isExpired = (prescription?.approvedThrough ?? today) < today;
  const authorization = isExpired ? undefined : prescription;

  const { form, formScreenProps } = useFormScreen({
    schema: createApprovalSchema(appeal, locale),
    defaultValues: {
      approvedThrough: authorization?.approvedThrough
        ? formatDateInput(authorization.approvedThrough, locale)
        : '',
      authorizationNumber: authorization?.authorizationNumber ?? '',
      note: '',
    },
    onSave: async ({ note, ...newAuthorization }, close) => {
      await dispatch(approveAppeal(appeal.id, newAuthorization, note));
      showToast({ message: t('appeals.approve.saved') });
      close();
    },
  });

  return (
    <FormScreen title={t('appeals.approve.title')} {...formScreenProps}>
      <AppealFormIntro appeal={appeal} message={t('appeals.approve.intro')} />
      {prescription ? (
        <>
          <FormDateField
            control={form.control}
            name="approvedThrough"
            label={t('appeals.approve.date')}
            hint={t('appeals.approve.dateHint')}
            locale={locale}
            minDate={appeal.denialDate}
            isOptional
          />
          <FormTextField
            {...inputPresets.identifier}
            control={form.control}
            name="authorizationNumber"
            label={t('appeals.approve.authorizationNumber')}
            isOptional
          />
        </>
      ) : (
        <Banner icon={Info} message={t('appeals.approve.noPrescription')} />
      )}
      <FormTextField
        {...inputPresets.paragraph}
        control={form.control}
        name="note"
        label={t('appeals.approve.note')}
        isOptional
      />
    </FormScreen>
  );
};

export const MarkApprovedScreen = createAppealFormScreen(MarkApprovedForm);
