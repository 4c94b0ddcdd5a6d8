import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { FocusedStatusBar } from './FocusedStatusBar';

type ScreenProps = { children: ReactNode; background?: 'page' | 'card' };

/** The root of a route: its background, the top and side safe areas, and the tablet column. */
export const Screen = ({ children, background = 'page' }: ScreenProps) => {
  const insets = useSafeAreaInsets();
  const backgroundColor = useColors()[background];
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <FocusedStatusBar />
      <View style={styles.column}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, ...contentColumn },
});
