import { MIN_BIRTH_DATE } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { FormDateField, FormTextField } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import {
  type QuestionProps,
  ToggleCardField,
  useIsFieldShown,
  useQuestionControl,
} from './questionFields';

export const PatientQuestion = ({ context, canAutoFocus }: QuestionProps) => {
  const control = useQuestionControl();
  const hasRepresentative = useIsFieldShown('representativeName', context);
  return (
    <>
      <FormTextField
        control={control}
        name="patientName"
        label={t('wizard.fields.patientName')}
        autoComplete={hasRepresentative ? 'off' : 'name'}
        autoFocus={canAutoFocus && context.values.patientName === ''}
        {...inputPresets.properName}
      />
      <FormDateField
        control={control}
        name="birthDate"
        label={t('wizard.fields.birthDate')}
        locale={context.locale}
        minDate={MIN_BIRTH_DATE}
        maxDate={context.today}
        isOptional
        isLastField={!hasRepresentative}
      />
      <ToggleCardField
        name="hasRepresentative"
        role="switch"
        label={t('wizard.fields.hasRepresentative')}
        description={t('wizard.fields.hasRepresentativeHint')}
      />
      {hasRepresentative && (
        <>
          <FormTextField
            control={control}
            name="representativeName"
            label={t('wizard.fields.representativeName')}
            autoComplete="name"
            {...inputPresets.properName}
          />
          <FormTextField
            control={control}
            name="relationship"
            label={t('wizard.fields.relationship')}
            hint={t('wizard.example', { example: t('wizard.examples.relationship') })}
            autoCapitalize="none"
            isOptional
            isLastField
          />
        </>
      )}
    </>
  );
};

export const ContactQuestion = ({ context, canAutoFocus }: QuestionProps) => {
  const control = useQuestionControl();
  const { phone, email, address } = context.values;
  return (
    <>
      <FormTextField
        control={control}
        name="phone"
        label={t('wizard.fields.phone')}
        autoComplete="tel"
        autoFocus={canAutoFocus && !phone && !email && !address}
        {...inputPresets.phone}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('wizard.fields.email')}
        autoComplete="email"
        {...inputPresets.email}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('wizard.fields.address')}
        autoComplete="street-address"
        {...inputPresets.address}
      />
    </>
  );
};
