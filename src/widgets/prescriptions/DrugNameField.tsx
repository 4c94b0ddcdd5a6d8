import Search from 'lucide-react-native/icons/search';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDrugSuggestions } from '../../features/drugSearch/useDrugSuggestions';
import type { Prescription } from '../../features/prescriptions/prescription';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import { TextField, type TextFieldProps } from '../../shared/ui/form/TextField';
import { Icon } from '../../shared/ui/Icon';
import { DrugSuggestionList } from './DrugSuggestionList';

type DrugNameFieldProps = Pick<
  TextFieldProps,
  'ref' | 'error' | 'hint' | 'autoFocus' | 'isLastField'
> & {
  value: string;
  /** `rxcui` is that of a picked suggestion, and null after any typing. */
  onChange: (drug: Pick<Prescription, 'drugName' | 'rxcui'>) => void;
};

/** A free-text drug name, with search suggestions below it. */
export const DrugNameField = ({ onChange, ...fieldProps }: DrugNameFieldProps) => {
  const { suggestions, requestSuggestions, clearSuggestions } = useDrugSuggestions();
  return (
    <View style={styles.container}>
      <TextField
        label={t('prescriptions.drugName.label')}
        placeholder={t('prescriptions.drugName.placeholder')}
        {...inputPresets.properName}
        {...fieldProps}
        onChangeText={drugName => {
          onChange({ drugName, rxcui: null });
          requestSuggestions(drugName);
        }}
        trailing={
          <View style={styles.icon}>
            <Icon icon={Search} size={20} />
          </View>
        }
      />
      {suggestions.length > 0 && (
        <DrugSuggestionList
          suggestions={suggestions}
          onSelect={({ name, rxcui }) => {
            onChange({ drugName: name, rxcui });
            clearSuggestions();
            Keyboard.dismiss();
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  icon: { paddingRight: spacing.md },
});
