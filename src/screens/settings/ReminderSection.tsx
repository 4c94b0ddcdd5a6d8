import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pill from 'lucide-react-native/icons/pill';
import { StyleSheet } from 'react-native';
import { formatLeadDays } from '../../features/settings/leadDays';
import { updateSettings } from '../../features/settings/updateSettings';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { selectSettings } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { Card } from '../../shared/ui/Card';
import { Divider } from '../../shared/ui/Divider';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { ReminderBanner } from '../../widgets/reminders/ReminderBanner';
import { SettingsRow } from '../../widgets/settings/SettingsRow';
import { SettingsSwitch } from '../../widgets/settings/SettingsSwitch';

export const ReminderSection = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { notificationsOn, refillRemindersOn, reminderLeadDays } = useAppSelector(selectSettings);
  const [setSwitch] = useAsyncAction(
    (name: 'notificationsOn' | 'refillRemindersOn', isOn: boolean) =>
      dispatch(updateSettings({ [name]: isOn })),
  );
  return (
    <>
      <SectionHeader title={t('settings.sections.reminders')} />
      <ReminderBanner style={styles.banner} />
      <Card hasRows>
        <SettingsSwitch
          icon={Bell}
          label={t('settings.reminders.title')}
          description={t('settings.reminders.description')}
          value={notificationsOn}
          onChange={isOn => setSwitch('notificationsOn', isOn)}
        />
        {notificationsOn && (
          <>
            <Divider />
            <SettingsRow
              icon={CalendarClock}
              tone="review"
              title={t('settings.leadDays.title')}
              subtitle={formatLeadDays(reminderLeadDays)}
              onPress={() => navigation.navigate('LeadDays')}
            />
            <Divider />
            <SettingsSwitch
              icon={Pill}
              label={t('settings.refillReminders.title')}
              description={t('settings.refillReminders.description')}
              value={refillRemindersOn}
              onChange={isOn => setSwitch('refillRemindersOn', isOn)}
            />
          </>
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
