import { useCallback, useEffect } from 'react';
import { View } from 'react-native';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';

import Caption from './Caption';
import styles from './CaptionLayer.styles';
import LabelOutline from './LabelOutline';

/** Returns a shared value that holds `Date.now()` on each display frame while `isRunning`. */
function useDisplayTime(isRunning) {
  const time = useSharedValue(0);
  const updateTime = useCallback(() => {
    'worklet';
    time.set(Date.now());
  }, [time]);
  const frameCallback = useFrameCallback(updateTime, false);
  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);
  return time;
}

/** Draws the captions of `labels` over the camera, and the outlines of a guide's matches. */
export default function CaptionLayer({ labels, motions, scene, isGuiding, onOpenBins }) {
  const time = useDisplayTime(labels.length > 0);
  const matches = isGuiding ? labels.filter((label) => label.content.isMatch) : [];
  // One view can leave one hole in the scrim. Several matches get a lighter, even scrim instead.
  const hasSpotlight = matches.length === 1;

  return (
    <View style={styles.layer}>
      {isGuiding && !hasSpotlight && <View style={styles.scrim} />}
      {matches.map((label) => (
        <LabelOutline
          key={label.id}
          label={label}
          motions={motions}
          time={time}
          viewSize={scene.viewSize}
          hasSpotlight={hasSpotlight}
        />
      ))}
      {labels
        .filter((label) => label.placement)
        .map((label) => (
          <Caption
            key={label.id}
            label={label}
            motions={motions}
            time={time}
            bounds={scene.bounds}
            isGuiding={isGuiding}
            onOpenBins={onOpenBins}
          />
        ))}
    </View>
  );
}
