import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../theme/useTheme';

const MIN_SCALED_WIDTH = 350;

/** True when two buttons still share an `EqualRow`, but an icon would make a label wrap. */
export const useIsRowCramped = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return !useIsLargeText() && width / fontScale < MIN_SCALED_WIDTH;
};
