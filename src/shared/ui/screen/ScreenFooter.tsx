import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';

type ScreenFooterProps = Pick<ViewProps, 'children' | 'onLayout'>;

/** Holds a screen's primary action above the bottom safe area. */
export const ScreenFooter = (viewProps: ScreenFooterProps) => {
  const styles = useStyles();
  const paddingBottom = spacing.md + useSafeAreaInsets().bottom;
  return <View {...viewProps} style={[styles.footer, { paddingBottom }]} />;
};

const useStyles = createThemedStyles(colors => ({
  footer: { gap: spacing.sm, padding: spacing.md, backgroundColor: colors.card },
}));
