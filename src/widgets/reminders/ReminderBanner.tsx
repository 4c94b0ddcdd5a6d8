import BellOff from 'lucide-react-native/icons/bell-off';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  selectHasSyncFailed,
  selectIsPermissionDenied,
} from '../../features/reminders/reminderSelectors';
import { syncRetried } from '../../features/reminders/reminderSlice';
import { openNotificationSettings } from '../../features/reminders/reminderThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import { Banner } from '../../shared/ui/Banner';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';

type ReminderBannerProps = { style?: StyleProp<ViewStyle> };

/** Explains why reminders will not arrive. Renders nothing while they work or are switched off. */
export const ReminderBanner = ({ style }: ReminderBannerProps) => {
  const dispatch = useAppDispatch();
  const isPermissionDenied = useAppSelector(selectIsPermissionDenied);
  const hasSyncFailed = useAppSelector(selectHasSyncFailed);
  const [openSettings] = useAsyncAction(
    () => dispatch(openNotificationSettings()),
    t('reminders.denied.openFailed'),
  );

  if (isPermissionDenied) {
    return (
      <Banner
        icon={BellOff}
        tone="warning"
        title={t('reminders.denied.title')}
        message={t('reminders.denied.message')}
        actions={[{ label: t('reminders.denied.action'), onPress: openSettings }]}
        style={style}
      />
    );
  }
  return hasSyncFailed ? (
    <Banner
      icon={BellOff}
      tone="error"
      title={t('reminders.failed.title')}
      message={t('reminders.failed.message')}
      actions={[{ label: t('common.actions.retry'), onPress: () => dispatch(syncRetried()) }]}
      style={style}
    />
  ) : null;
};
