import { type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

type DoubleTapGuardProps = { rowCount: number; style?: StyleProp<ViewStyle>; children: ReactNode };

/**
 * Ignores touches briefly after `rowCount` drops. Completing a row moves the next row's button
 * under the finger, where the second tap of a double tap would complete that row too.
 */
export const DoubleTapGuard = ({ rowCount, style, children }: DoubleTapGuardProps) => {
  const [settledRowCount, setSettledRowCount] = useState(rowCount);
  useEffect(() => {
    const timer = setTimeout(() => setSettledRowCount(rowCount), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [rowCount]);
  return (
    <View style={[style, { pointerEvents: rowCount < settledRowCount ? 'none' : 'auto' }]}>
      {children}
    </View>
  );
};
