import { MIN_BIRTH_DATE } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { FormDateField } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import {
  type QuestionProps,
  QuestionTextField,
  ToggleCardField,
  useIsFieldShown,
  useQuestionControl,
} from './questionFields';

export const PatientQuestion = ({ context, canAutoFocus }: QuestionProps) => {
  const control = useQuestionControl();
  const hasRepresentative = useIsFieldShown('representativeName', context);
  return (
    <>
      <QuestionTextField
        name="patientName"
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
          <QuestionTextField
            name="representativeName"
            autoComplete="name"
            {...inputPresets.properName}
          />
          <QuestionTextField
            name="relationship"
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
  const { phone, email, address } = context.values;
  return (
    <>
      <QuestionTextField
        name="phone"
        autoComplete="tel"
        autoFocus={canAutoFocus && !phone && !email && !address}
        {...inputPresets.phone}
      />
      <QuestionTextField name="email" autoComplete="email" {...inputPresets.email} />
      <QuestionTextField name="address" autoComplete="street-address" {...inputPresets.address} />
    </>
  );
};
