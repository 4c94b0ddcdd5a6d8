import { ScrollView, View } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import type { ChoiceProps } from './option';
import { Touchable } from './Touchable';

type ChoiceChipsProps<Value> = ChoiceProps<Value> & {
  /** Renders one scrolling line on the page background instead of wrapping inside a card. */
  isFilterBar?: boolean;
};

export const ChoiceChips = <Value,>({
  label,
  options,
  value,
  onChange,
  isFilterBar,
}: ChoiceChipsProps<Value>) => {
  const styles = useStyles();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isFilterBar ? styles.filterGroup : styles.wrappedGroup]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              isFilterBar && styles.filterChip,
              isSelected && styles.selectedChip,
            ]}
          >
            <AppText variant="link" color={isSelected ? 'onFill' : 'text'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
  return isFilterBar ? (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.filterBar}>
      {group}
    </ScrollView>
  ) : (
    group
  );
};

const useStyles = createThemedStyles(colors => ({
  filterBar: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', gap: spacing.sm },
  filterGroup: { paddingHorizontal: spacing.md },
  wrappedGroup: { flexWrap: 'wrap' },
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  filterChip: { backgroundColor: colors.card },
  selectedChip: { backgroundColor: colors.accentFill },
}));
