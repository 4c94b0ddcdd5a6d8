import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { t } from '../../i18n/translate';
import type { TextColor } from '../AppText';
import { IconButton } from '../IconButton';

type SettingsButtonProps = { color?: TextColor };

export const SettingsButton = ({ color = 'neutral' }: SettingsButtonProps) => {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Settings}
      label={t('common.actions.settings')}
      color={color}
      onPress={() => navigation.navigate('Settings')}
    />
  );
};
