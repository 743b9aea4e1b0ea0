import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../theme/tokens';

const TIMING_CONFIG = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/**
 * Follows `target` on the UI thread. A new target continues from the current position, and
 * Reanimated jumps to it when the system asks for reduced motion.
 */
export function useAnimatedNumber(target: number): SharedValue<number> {
  const position = useSharedValue(target);
  useEffect(() => {
    position.set(withTiming(target, TIMING_CONFIG));
  }, [position, target]);
  return position;
}
