import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useTheme';
import { IconTile } from '../../shared/ui/IconTile';
import { ToggleRow, type ToggleRowProps } from '../../shared/ui/ToggleRow';

type SettingsSwitchProps = Omit<ToggleRowProps, 'role'> & { icon: LucideIcon };

/** A switch whose icon and text align with those of a `SettingsRow`. */
export const SettingsSwitch = ({ icon, ...toggleProps }: SettingsSwitchProps) => (
  <View style={styles.row}>
    {!useIsLargeText() && (
      <View style={styles.icon}>
        <IconTile icon={icon} tone="review" />
      </View>
    )}
    <View style={styles.toggle}>
      <ToggleRow role="switch" {...toggleProps} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { marginLeft: spacing.lg, marginRight: -spacing.xs },
  toggle: { flex: 1 },
});
