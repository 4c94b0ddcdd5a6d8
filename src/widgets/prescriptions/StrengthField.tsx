import { StyleSheet, View } from 'react-native';
import { findCatalogDrug } from '../../features/drugSearch/catalogLookup';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { ChoiceChips } from '../../shared/ui/ChoiceChips';
import { FieldFrame } from '../../shared/ui/form/FieldFrame';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import { TextField, type TextFieldProps } from '../../shared/ui/form/TextField';

type StrengthFieldProps = Pick<TextFieldProps, 'ref' | 'error' | 'isLastField'> & {
  drugName: string;
  value: string;
  onChange: (strength: string) => void;
};

/** A free-text strength, with the catalog's strengths of `drugName` as shortcuts. */
export const StrengthField = ({ drugName, onChange, ...fieldProps }: StrengthFieldProps) => {
  const { strengths = [], dailyTabletStrengths } = findCatalogDrug(drugName) ?? {};

  const renderShortcuts = (label: string, values: string[]) => (
    <ChoiceChips
      label={label}
      options={values.map(value => ({ value, label: value }))}
      value={fieldProps.value}
      onChange={onChange}
    />
  );

  const renderTitledShortcuts = (label: string, values: string[]) => (
    <FieldFrame label={label}>{renderShortcuts(label, values)}</FieldFrame>
  );

  return (
    <View style={styles.container}>
      <TextField
        label={t('prescriptions.strength.label')}
        placeholder={t('prescriptions.strength.placeholder')}
        isOptional
        {...inputPresets.literal}
        {...fieldProps}
        onChangeText={onChange}
      />
      {dailyTabletStrengths ? (
        <>
          {renderTitledShortcuts(t('prescriptions.strength.injection'), strengths)}
          {renderTitledShortcuts(t('prescriptions.strength.tablet'), dailyTabletStrengths)}
        </>
      ) : (
        strengths.length > 0 && renderShortcuts(t('prescriptions.strength.listed'), strengths)
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
