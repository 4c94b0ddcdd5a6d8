import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { EqualRow } from '../../shared/ui/EqualRow';
import { SettingsButton } from '../../shared/ui/screen/SettingsButton';
import { useIsRowCramped } from '../../shared/ui/useIsRowCramped';
import { Wordmark } from '../../shared/ui/Wordmark';
import { SpendingCard } from './SpendingCard';

type HomeHeaderProps = { monthAmount: string; yearAmount: string };

export const HomeHeader = memo((amounts: HomeHeaderProps) => {
  const navigation = useNavigation();
  const isCramped = useIsRowCramped();
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <Wordmark />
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
  brand: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.xs },
});
