import { StatusBar, View } from 'react-native';
import { t } from '../shared/i18n/translate';
import { contentColumn, radius, size, spacing } from '../shared/theme/metrics';
import { createThemedStyles } from '../shared/theme/useTheme';
import { ArcedHeader } from '../shared/ui/ArcedHeader';
import { Skeleton } from '../shared/ui/Skeleton';
import { Wordmark } from '../shared/ui/Wordmark';

const CARD_HEIGHTS = [208, 140];

/** The outline of Home, shown while the database loads. */
export const LaunchSkeleton = () => {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.page}>
      <StatusBar barStyle="light-content" />
      <ArcedHeader>
        <View style={styles.header}>
          <Wordmark />
          <View style={styles.totals} />
          <View style={styles.buttons}>
            <View style={styles.button} />
            <View style={styles.button} />
          </View>
        </View>
      </ArcedHeader>
      {CARD_HEIGHTS.map(height => (
        <View key={height} style={contentColumn}>
          <View style={styles.sectionLabel}>
            <Skeleton height={14} width={112} />
          </View>
          <Skeleton height={height} />
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  header: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.lg,
  },
  totals: {
    height: 84,
    marginTop: -spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.glass,
  },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: {
    flex: 1,
    height: size.control,
    borderRadius: radius.control,
    backgroundColor: colors.glassDivider,
  },
  sectionLabel: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
}));
