import { StyleSheet } from 'react-native';
import type { Action } from './action';
import { AppText, type TextColor } from './AppText';
import { Touchable } from './Touchable';

type TextButtonProps = Action & { color?: TextColor; isCentered?: boolean };

export const TextButton = ({ label, onPress, color = 'accent', isCentered }: TextButtonProps) => (
  <Touchable onPress={() => onPress()} style={styles.button}>
    <AppText variant="link" color={color} isCentered={isCentered}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', flexShrink: 1 },
});
