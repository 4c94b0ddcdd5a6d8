import Plus from 'lucide-react-native/icons/plus';
import type { Plan } from '../../features/plans/plan';
import { buildPlanOptions } from '../../features/plans/planOptions';
import type { PrescriptionForm } from '../../features/prescriptions/prescriptionForm';
import { t } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import {
  FormChoiceField,
  FormDateField,
  FormTextField,
  FormToggleRow,
} from '../../shared/ui/form/formFields';
import { FormSection } from '../../shared/ui/form/FormSection';
import { inputPresets } from '../../shared/ui/form/inputPresets';

type InsuranceFieldsProps = {
  control: PrescriptionForm['control'];
  plans: Plan[];
  /** The number of earlier payments that can take the selected plan. */
  linkablePaymentCount: number;
  locale: string;
  onAddPlan: () => void;
};

export const InsuranceFields = ({
  control,
  plans,
  linkablePaymentCount,
  locale,
  onAddPlan,
}: InsuranceFieldsProps) => (
  <FormSection title={t('prescriptions.editor.insuranceSection')}>
    {plans.length > 0 && (
      <FormChoiceField
        control={control}
        name="planId"
        label={t('prescriptions.editor.plan')}
        presentation="sheet"
        options={buildPlanOptions(plans)}
      />
    )}
    {linkablePaymentCount > 0 && (
      <FormToggleRow
        control={control}
        name="shouldLinkPayments"
        role="switch"
        label={t('prescriptions.editor.linkPayments', { count: linkablePaymentCount })}
        description={t('prescriptions.editor.linkPaymentsHint')}
      />
    )}
    <Button
      label={plans.length > 0 ? t('prescriptions.editor.addAnotherPlan') : t('plans.add')}
      variant="tinted"
      icon={Plus}
      onPress={onAddPlan}
    />
    <FormDateField
      control={control}
      name="approvedThrough"
      label={t('prescriptions.editor.approvedThrough')}
      hint={t('prescriptions.editor.approvedThroughHint')}
      locale={locale}
      isOptional
    />
    <FormTextField
      control={control}
      name="authorizationNumber"
      label={t('prescriptions.editor.authorizationNumber')}
      {...inputPresets.identifier}
      isOptional
      isLastField
    />
  </FormSection>
);
