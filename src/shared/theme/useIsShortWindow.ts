import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WINDOW_HEIGHT = 760;

/** True when full-size artwork would push a screen's actions out of the viewport. */
export const useIsShortWindow = (): boolean => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_SCALED_WINDOW_HEIGHT;
};
