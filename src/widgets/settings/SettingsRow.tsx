import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '../../shared/theme/colors';
import { useIsLargeText } from '../../shared/theme/useTheme';
import { IconTile } from '../../shared/ui/IconTile';
import { ListRow } from '../../shared/ui/ListRow';

type SettingsRowProps = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
};

/** Large text drops the decorative icon, so that long words keep to one line. */
export const SettingsRow = ({ icon, tone, ...rowProps }: SettingsRowProps) => (
  <ListRow
    {...rowProps}
    titleColor={tone === 'error' ? 'error' : 'text'}
    leading={!useIsLargeText() && <IconTile icon={icon} tone={tone} />}
    hasChevron
  />
);
