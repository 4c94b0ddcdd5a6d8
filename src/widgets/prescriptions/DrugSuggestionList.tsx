import { View } from 'react-native';
import { findCatalogDrug } from '../../features/drugSearch/catalogLookup';
import { t } from '../../shared/i18n/translate';
import type { DrugSearchResult } from '../../shared/services/drugSearch';
import { radius, spacing } from '../../shared/theme/metrics';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { DrugTile } from '../../shared/ui/DrugTile';
import { ListRow } from '../../shared/ui/ListRow';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

const describeIngredients = (drugName: string): string | undefined => {
  const ingredients = findCatalogDrug(drugName)?.ingredients;
  return ingredients?.length === 0 ? t('prescriptions.drugName.generic') : ingredients?.join(', ');
};

type DrugSuggestionListProps = {
  suggestions: DrugSearchResult[];
  onSelect: (drug: DrugSearchResult) => void;
};

export const DrugSuggestionList = ({ suggestions, onSelect }: DrugSuggestionListProps) => {
  const styles = useStyles();
  useAnnouncement(t('prescriptions.drugName.suggestionCount', { count: suggestions.length }));
  return (
    <View style={styles.list}>
      {suggestions.map(drug => (
        <ListRow
          key={drug.name}
          leading={<DrugTile drugName={drug.name} />}
          title={drug.name}
          subtitle={describeIngredients(drug.name)}
          onPress={() => onSelect(drug)}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  list: {
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
}));
