import type { Control } from 'react-hook-form';
import type { PlanFields, PlanFormValues } from '../../features/plans/planForm';
import { PLAN_TYPE_OPTIONS } from '../../features/plans/planTypeOptions';
import { t } from '../../shared/i18n/translate';
import type { Currency } from '../../shared/money';
import { Deferred } from '../../shared/ui/Deferred';
import { FormChoiceField, FormDateField, FormTextField } from '../../shared/ui/form/formFields';
import { FormSection } from '../../shared/ui/form/FormSection';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import { AmountField } from '../payments/AmountField';

type PlanFormFieldsProps = {
  control: Control<PlanFormValues, unknown, PlanFields>;
  locale: string;
  currency: Currency;
};

export const PlanFormFields = ({ control, locale, currency }: PlanFormFieldsProps) => {
  const optionalProps = { control, isOptional: true };
  return (
    <>
      <FormTextField
        control={control}
        name="insurer"
        label={t('plans.editor.insurer')}
        placeholder={t('plans.editor.insurerPlaceholder')}
        {...inputPresets.properName}
      />
      <FormChoiceField
        control={control}
        name="planType"
        label={t('plans.editor.planType')}
        hint={t('plans.editor.planTypeHint')}
        presentation="sheet"
        options={PLAN_TYPE_OPTIONS}
      />
      <FormSection title={t('plans.editor.cardSection')}>
        <FormTextField
          {...optionalProps}
          name="planName"
          label={t('plans.editor.planName')}
          {...inputPresets.properName}
        />
        <FormTextField
          {...optionalProps}
          name="memberId"
          label={t('plans.editor.memberId')}
          hint={t('plans.editor.memberIdHint')}
          {...inputPresets.identifier}
        />
        <FormTextField
          {...optionalProps}
          name="groupNumber"
          label={t('plans.editor.groupNumber')}
          {...inputPresets.identifier}
        />
        <FormTextField
          {...optionalProps}
          name="phone"
          label={t('plans.editor.phone')}
          {...inputPresets.phone}
        />
      </FormSection>
      <Deferred>
        <FormSection title={t('plans.editor.appealsSection')}>
          <FormTextField
            {...optionalProps}
            name="appealsAddress"
            label={t('plans.editor.appealsAddress')}
            hint={t('plans.editor.appealsAddressHint')}
            {...inputPresets.address}
          />
          <FormTextField
            {...optionalProps}
            name="appealsFax"
            label={t('plans.editor.appealsFax')}
            {...inputPresets.phone}
          />
        </FormSection>
        <FormSection title={t('plans.editor.costsSection')}>
          <FormDateField
            control={control}
            name="planYearStart"
            label={t('plans.editor.planYearStart')}
            hint={t('plans.editor.planYearStartHint')}
            locale={locale}
          />
          <AmountField
            {...optionalProps}
            name="deductibleCents"
            label={t('plans.year.deductible')}
            locale={locale}
            currency={currency}
          />
          <AmountField
            {...optionalProps}
            name="oopMaxCents"
            label={t('plans.year.oopMax')}
            locale={locale}
            currency={currency}
          />
          <FormTextField
            {...optionalProps}
            name="formularyTier"
            label={t('plans.editor.formularyTier')}
            hint={t('plans.editor.formularyTierHint')}
            autoCorrect={false}
          />
          <FormTextField
            {...optionalProps}
            name="notes"
            label={t('plans.editor.notes')}
            {...inputPresets.paragraph}
          />
        </FormSection>
      </Deferred>
    </>
  );
};
