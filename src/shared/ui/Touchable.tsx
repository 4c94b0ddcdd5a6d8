import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { size } from '../theme/metrics';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button role, a 44-point target and a pressed state. */
export const Touchable = ({ role = 'button', style, ...pressableProps }: TouchableProps) => (
  <Pressable
    role={role}
    {...pressableProps}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: size.touchTarget, minWidth: size.touchTarget },
  pressed: { opacity: 0.7 },
});
