import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '../../theme';

const TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/** Slides a sheet in and out, and returns the gesture that drags it down to dismiss it. */
export function useSheetMotion({ isClosing, onDismiss }) {
  const { height: windowHeight } = useWindowDimensions();
  const openRatio = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openRatio.set(withTiming(isClosing ? 0 : 1, TIMING));
  }, [isClosing, openRatio]);

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragOffset.set(withTiming(0, TIMING));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openRatio.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openRatio.get()) * windowHeight + dragOffset.get() }],
  }));

  return { dragGesture, backdropStyle, panelStyle };
}
