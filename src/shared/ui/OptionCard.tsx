import { radius, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import type { Option } from './option';
import { OptionLabel } from './OptionLabel';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

type OptionCardProps<Value> = {
  option: Option<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
};

export const OptionCard = <Value,>({ option, isSelected, onSelect }: OptionCardProps<Value>) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(option.value)}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <OptionLabel label={option.label} description={option.description} />
      <SelectionMark shape="radio" isChecked={isSelected} />
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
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
