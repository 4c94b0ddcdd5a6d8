import { type DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';
import { radius } from '../theme/metrics';
import { useIsMotionReduced } from '../theme/ReducedMotionProvider';
import { useColors } from '../theme/useTheme';

const pulse = {
  animationName: { '50%': { opacity: 0.55 } },
  animationDuration: 1400,
  animationIterationCount: 'infinite',
} as const;

type SkeletonProps = { height: number; width?: DimensionValue };

/** A pulsing placeholder for content that is loading. */
export const Skeleton = ({ height, width = '100%' }: SkeletonProps) => {
  const backgroundColor = useColors().track;
  const isMotionReduced = useIsMotionReduced();
  return (
    <Animated.View
      style={[
        { height, width, backgroundColor, borderRadius: radius.card },
        !isMotionReduced && pulse,
      ]}
    />
  );
};
