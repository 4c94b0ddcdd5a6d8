import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { TextColor } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = { icon: LucideIcon; label: string; onPress: () => void; color?: TextColor };

export const IconButton = ({ icon, label, onPress, color = 'text' }: IconButtonProps) => (
  <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
    <Icon icon={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
