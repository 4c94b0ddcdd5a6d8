import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';

type CardProps = {
  children: ReactNode;
  /** Omits the padding and gap, for `ListRow` children, which bring their own. */
  hasRows?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A full-width rounded surface. */
export const Card = ({ children, hasRows, style }: CardProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.card, hasRows ? styles.rows : styles.padded, style]}>{children}</View>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card },
  rows: { paddingVertical: spacing.xs },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl, gap: spacing.md },
}));
