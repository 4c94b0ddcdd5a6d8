import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../shared/i18n/translate';
import { contentColumn, radius, spacing } from '../../shared/theme/metrics';
import { useIsShortWindow } from '../../shared/theme/useIsShortWindow';
import { createThemedStyles, useIsLargeText } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { IconButton } from '../../shared/ui/IconButton';
import { Logo } from '../../shared/ui/Logo';
import { FocusedStatusBar } from '../../shared/ui/screen/FocusedStatusBar';
import { DisclaimerNotices } from './DisclaimerNotices';
import { WelcomeBackdrop } from './WelcomeBackdrop';

type DisclaimerPageProps = {
  title: string;
  onAccept: () => void;
  isAcceptSlow?: boolean;
  onBack?: () => void;
};

export const DisclaimerPage = ({ title, onAccept, isAcceptSlow, onBack }: DisclaimerPageProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const logoSize = useIsShortWindow() ? 48 : 88;
  // Large text omits the tagline, so that the first notice shows without scrolling.
  const isLargeText = useIsLargeText();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <FocusedStatusBar isOverGradient />
      <View style={styles.backdrop}>
        <WelcomeBackdrop />
      </View>
      <ScrollView bounces={false} overScrollMode="never" contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <Logo size={logoSize} />
          <AppText role="heading" variant="figure" color="onFill" maxFontSizeMultiplier={1.4}>
            {t('common.appName')}
          </AppText>
          {!isLargeText && (
            <AppText color="onFill" isCentered>
              {t('settings.disclaimer.tagline')}
            </AppText>
          )}
          {onBack && (
            <View style={[styles.backButton, sideInsets]}>
              <IconButton
                icon={ChevronLeft}
                color="onFill"
                label={t('common.actions.back')}
                onPress={onBack}
              />
            </View>
          )}
        </View>
        <View style={[styles.sheet, sideInsets]}>
          <View style={styles.notices}>
            <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4} isCentered>
              {title}
            </AppText>
            <DisclaimerNotices />
          </View>
        </View>
      </ScrollView>
      <View style={[styles.footer, sideInsets, { paddingBottom: insets.bottom }]}>
        <View style={styles.footerColumn}>
          <Button
            label={t('settings.disclaimer.accept')}
            onPress={onAccept}
            isBusy={isAcceptSlow}
          />
        </View>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.accentFill },
  // The sheet and the footer always cover the omitted part.
  backdrop: { position: 'absolute', inset: 0, bottom: 280, minHeight: 340 },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  backButton: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  sheet: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  notices: {
    ...contentColumn,
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
  footer: { backgroundColor: colors.card },
  footerColumn: { ...contentColumn, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
}));
