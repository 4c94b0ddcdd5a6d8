import { StyleSheet, View } from 'react-native';
import { t } from '../i18n/translate';
import { size, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Logo } from './Logo';

/** The logo and the app's name in one line, for use on the brand gradient. */
export const Wordmark = () => (
  <View style={styles.wordmark}>
    <Logo size={30} />
    <AppText
      role="heading"
      variant="heading"
      color="onFill"
      maxFontSizeMultiplier={1.3}
      style={styles.name}
    >
      {t('common.appName')}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  wordmark: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.touchTarget,
    paddingLeft: spacing.xs,
  },
  name: { fontSize: 21 },
});
