import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FADE_DURATION_MS = 150;

/** Returns the style of a view that fades in on mount, and then to each new `targetOpacity`. */
export function useFadeStyle(targetOpacity) {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(targetOpacity, { duration: FADE_DURATION_MS }));
  }, [opacity, targetOpacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
