import { View } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import type { ChoiceProps } from './option';
import { OptionLabel } from './OptionLabel';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

/** A radio group of full-width cards, for a question or a selection sheet. */
export const OptionCards = <Value,>({ label, options, value, onChange }: ChoiceProps<Value>) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <OptionLabel label={option.label} description={option.description} />
            <SelectionMark shape="radio" isChecked={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  group: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.tints.accent },
}));
