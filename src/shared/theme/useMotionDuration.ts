import { useReducedMotion } from 'react-native-reanimated';
import { durationMs } from './metrics';

/** Returns an animation duration in milliseconds, which is 0 when the system reduces motion. */
export const useMotionDuration = (length: keyof typeof durationMs): number =>
  useReducedMotion() ? 0 : durationMs[length];
