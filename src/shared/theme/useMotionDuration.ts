import { durationMs } from './metrics';
import { useIsMotionReduced } from './ReducedMotionProvider';

/** Returns an animation duration in milliseconds, which is 0 when the system reduces motion. */
export const useMotionDuration = (length: keyof typeof durationMs): number =>
  useIsMotionReduced() ? 0 : durationMs[length];
