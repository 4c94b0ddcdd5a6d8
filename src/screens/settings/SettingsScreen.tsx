import Archive from 'lucide-react-native/icons/archive';
import Coins from 'lucide-react-native/icons/coins';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatLastBackupLabel } from '../../features/backup/lastBackupLabel';
import { updateSettings } from '../../features/settings/updateSettings';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { selectLocale, selectPlans, selectSettings } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import type { Currency } from '../../shared/money';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { joinDetails } from '../../shared/text';
import { spacing } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Divider } from '../../shared/ui/Divider';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScreenHeader } from '../../shared/ui/screen/ScreenHeader';
import { ScrollBody } from '../../shared/ui/screen/ScrollBody';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { CurrencySheet } from '../../widgets/settings/CurrencySheet';
import { SettingsRow } from '../../widgets/settings/SettingsRow';
import { ReminderSection } from './ReminderSection';

export const SettingsScreen = ({ navigation }: RootScreenProps<'Settings'>) => {
  const dispatch = useAppDispatch();
  const { currency, lastBackupAt } = useAppSelector(selectSettings);
  const locale = useAppSelector(selectLocale);
  const planCount = useAppSelector(selectPlans).length;
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const [saveCurrency] = useAsyncAction((nextCurrency: Currency) =>
    dispatch(updateSettings({ currency: nextCurrency })),
  );
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollBody>
        <SectionHeader title={t('settings.sections.coverage')} />
        <Card hasRows>
          <SettingsRow
            icon={IdCard}
            title={t('settings.plans.title')}
            subtitle={
              planCount === 0
                ? t('settings.plans.none')
                : t('settings.plans.count', { count: planCount })
            }
            onPress={() => navigation.navigate('Plans')}
          />
          <Divider />
          <SettingsRow
            icon={Coins}
            title={t('settings.currency.title')}
            subtitle={joinDetails(t(`settings.currency.names.${currency}`), currency)}
            onPress={() => setIsCurrencySheetOpen(true)}
          />
        </Card>
        <ReminderSection />
        <SectionHeader title={t('settings.sections.data')} />
        <Card hasRows>
          <SettingsRow
            icon={Archive}
            tone="success"
            title={t('backup.title')}
            subtitle={formatLastBackupLabel(lastBackupAt)}
            onPress={() => navigation.navigate('Backup')}
          />
          <Divider />
          <SettingsRow
            icon={Info}
            tone="success"
            title={t('settings.about.title')}
            subtitle={t('settings.about.description')}
            onPress={() => navigation.navigate('Disclaimer')}
          />
        </Card>
        <Button
          label={t('settings.deleteAll.title')}
          variant="destructiveText"
          onPress={() => navigation.navigate('DeleteAll')}
          style={styles.deleteButton}
        />
      </ScrollBody>
      {isCurrencySheetOpen && (
        <CurrencySheet
          currency={currency}
          locale={locale}
          onChange={saveCurrency}
          onClose={() => setIsCurrencySheetOpen(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  deleteButton: { marginTop: spacing.md, marginHorizontal: spacing.md },
});
