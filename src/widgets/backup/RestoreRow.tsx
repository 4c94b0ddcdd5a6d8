import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { t } from '../../shared/i18n/translate';
import { SettingsRow } from '../settings/SettingsRow';

type RestoreRowProps = { onPress: () => void };

export const RestoreRow = ({ onPress }: RestoreRowProps) => (
  <SettingsRow
    icon={ArchiveRestore}
    title={t('backup.restore.title')}
    subtitle={t('backup.restore.description')}
    onPress={onPress}
  />
);
