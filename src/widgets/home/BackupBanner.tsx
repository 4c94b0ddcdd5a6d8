import { useNavigation } from '@react-navigation/native';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { StyleProp, ViewStyle } from 'react-native';
import { dismissBackupSuggestion } from '../../features/backup/backupSuggestion';
import { useAppDispatch } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import { Banner } from '../../shared/ui/Banner';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';

type BackupBannerProps = { style: StyleProp<ViewStyle> };

export const BackupBanner = ({ style }: BackupBannerProps) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [dismissBanner] = useAsyncAction(() => dispatch(dismissBackupSuggestion()));
  return (
    <Banner
      icon={HardDriveDownload}
      title={t('home.backup.title')}
      message={t('home.backup.message')}
      actions={[
        { label: t('home.backup.action'), onPress: () => navigation.navigate('Backup') },
        { label: t('home.backup.dismiss'), onPress: dismissBanner },
      ]}
      style={style}
    />
  );
};
