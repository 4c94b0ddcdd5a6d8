import Search from 'lucide-react-native/icons/search';
import { useContext, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDrugSuggestions } from '../../features/drugSearch/useDrugSuggestions';
import type { Prescription } from '../../features/prescriptions/prescription';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import { TextField, type TextFieldProps } from '../../shared/ui/form/TextField';
import { Icon } from '../../shared/ui/Icon';
import { RevealContext } from '../../shared/ui/screen/RevealContext';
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
  const hasSuggestions = suggestions.length > 0;
  const revealView = useContext(RevealContext);
  const containerRef = useRef<View>(null);

  // The scroll view keeps only the caret above the keyboard, which would cover the list below it.
  useEffect(() => {
    if (hasSuggestions) {
      revealView(containerRef.current);
    }
  }, [hasSuggestions, revealView]);

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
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
      {hasSuggestions && (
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
