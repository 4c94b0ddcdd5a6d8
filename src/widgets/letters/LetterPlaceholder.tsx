import { View } from 'react-native';
import { t } from '../../shared/i18n/translate';
import { radius, spacing } from '../../shared/theme/metrics';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Skeleton } from '../../shared/ui/Skeleton';
import { useDelayedFlag } from '../../shared/ui/useDelayedFlag';
import { LetterScrollView } from './LetterScrollView';

const PARAGRAPH_LINE_WIDTHS = [
  ['35%'],
  ['70%', '45%', '55%'],
  ['100%', '100%', '60%'],
  ['100%', '95%', '100%', '40%'],
  ['50%', '100%', '75%'],
] as const;

type LetterPlaceholderProps = { hasFailed: boolean; onRetry: () => void };

/** Takes the letter's place while its body is loading, or after loading failed. */
export const LetterPlaceholder = ({ hasFailed, onRetry }: LetterPlaceholderProps) => {
  const styles = useStyles();
  const isSkeletonVisible = useDelayedFlag(!hasFailed);
  return (
    <LetterScrollView>
      {hasFailed && (
        <EmptyState
          illustration="problem"
          title={t('letters.errors.loadTitle')}
          message={t('letters.errors.loadMessage')}
          actions={[{ label: t('common.actions.retry'), onPress: onRetry }]}
        />
      )}
      {isSkeletonVisible && (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          style={styles.skeleton}
        >
          {PARAGRAPH_LINE_WIDTHS.map((widths, paragraphIndex) => (
            <View key={paragraphIndex} style={styles.paragraph}>
              {widths.map((width, lineIndex) => (
                <Skeleton key={lineIndex} height={12} width={width} />
              ))}
            </View>
          ))}
        </View>
      )}
    </LetterScrollView>
  );
};

const useStyles = createThemedStyles(colors => ({
  skeleton: {
    flexGrow: 1,
    gap: spacing.section,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
  paragraph: { gap: spacing.md },
}));
