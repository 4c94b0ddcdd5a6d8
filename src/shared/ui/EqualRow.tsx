import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { useIsLargeText } from '../theme/useTheme';

type EqualRowProps = { children: ReactNode };

/** Lays its children out in equal columns, or stacks them when text is large. */
export const EqualRow = ({ children }: EqualRowProps) => {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      {Children.map(
        children,
        child => child && <View style={!isLargeText && styles.column}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  stack: { gap: spacing.sm },
  column: { flex: 1 },
});
