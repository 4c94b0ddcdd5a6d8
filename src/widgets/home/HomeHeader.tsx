import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { EqualRow } from '../../shared/ui/EqualRow';
import { Logo } from '../../shared/ui/Logo';
import { SettingsButton } from '../../shared/ui/screen/SettingsButton';
import { useIsRowCramped } from '../../shared/ui/useIsRowCramped';
import { SpendingCard } from './SpendingCard';

type HomeHeaderProps = { monthAmount: string; yearAmount: string };

export const HomeHeader = memo((amounts: HomeHeaderProps) => {
  const navigation = useNavigation();
  const isCramped = useIsRowCramped();
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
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
        <SettingsButton color="onFill" />
      </View>
      <SpendingCard {...amounts} onPress={() => navigation.navigate('Tabs', { screen: 'Costs' })} />
      <EqualRow>
        <Button
          label={t('home.logPayment')}
          icon={isCramped ? undefined : Plus}
          variant="surface"
          onPress={() => navigation.navigate('PaymentEditor')}
        />
        <Button
          label={t('home.newAppeal')}
          icon={isCramped ? undefined : FilePenLine}
          variant="surface"
          onPress={() => navigation.navigate('Wizard')}
        />
      </EqualRow>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.lg,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    marginBottom: -spacing.xs,
  },
  name: { flex: 1, fontSize: 21 },
});
