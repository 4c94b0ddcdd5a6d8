import { useWindowDimensions, View } from 'react-native';
import { t } from '../../shared/i18n/translate';
import { radius, size, spacing, typography } from '../../shared/theme/metrics';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Touchable } from '../../shared/ui/Touchable';

/** An upper estimate of the mean character width of an amount, in points at 100% text. */
const CHARACTER_WIDTH = typography.heading.fontSize * 0.6;
const CARD_MARGIN_AND_PADDING = 2 * (spacing.md + spacing.xl);
const COLUMN_GAP = 2 * spacing.lg;

/** Stacks the amounts when two do not fit side by side, and caps their scale to fit one line. */
const useAmountLayout = (characterCount: number) => {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, size.maxContentWidth) - CARD_MARGIN_AND_PADDING;
  // The labels are about as wide as a seven-character amount.
  const amountWidth = Math.max(characterCount, 7) * CHARACTER_WIDTH;
  return {
    isStacked: 2 * amountWidth * fontScale + COLUMN_GAP > contentWidth,
    maxScale: Math.min(Math.max(contentWidth / amountWidth, 1), 2),
  };
};

type SpendingCardProps = { monthAmount: string; yearAmount: string; onPress: () => void };

export const SpendingCard = ({ monthAmount, yearAmount, onPress }: SpendingCardProps) => {
  const styles = useStyles();
  const { isStacked, maxScale } = useAmountLayout(yearAmount.length);

  const renderTotal = (label: string, amount: string) => (
    <View style={!isStacked && styles.column}>
      <AppText variant="label" color="onFill">
        {label}
      </AppText>
      <AppText variant="heading" color="onFill" maxFontSizeMultiplier={maxScale}>
        {amount}
      </AppText>
    </View>
  );

  return (
    <Touchable onPress={onPress} style={[styles.card, isStacked ? styles.stack : styles.row]}>
      {renderTotal(t('home.thisMonth'), monthAmount)}
      <View style={styles.divider} />
      {renderTotal(t('home.yearToDate'), yearAmount)}
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.glass,
  },
  row: { flexDirection: 'row', gap: spacing.lg },
  stack: { gap: spacing.sm },
  column: { flex: 1, gap: 2 },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: colors.glassDivider },
}));
