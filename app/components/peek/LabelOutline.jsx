import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import styles, { OUTLINE_RADIUS } from './LabelOutline.styles';
import { useFadeStyle } from './useFadeStyle';
import { predictLabelBox } from '../../utils/peek/labelMotion';

const OUTLINE_PADDING = 12;
const EMPTY_BOX = { x: -10000, y: 0, width: 0, height: 0 };

/** Returns the style of a view that surrounds the label at a distance of `padding`. */
function useSurroundingStyle(labelId, { motions, time }, padding) {
  return useAnimatedStyle(() => {
    const motion = motions.get()[labelId];
    const box = motion ? predictLabelBox(motion, time.get()) : EMPTY_BOX;
    return {
      width: box.width + 2 * padding,
      height: box.height + 2 * padding,
      transform: [{ translateX: box.x - padding }, { translateY: box.y - padding }],
    };
  });
}

/** Darkens the whole view except the label: a frame whose border reaches past every edge. */
function Spotlight({ labelId, viewSize, tracking, fadeStyle }) {
  const borderWidth = Math.ceil(Math.hypot(viewSize.width, viewSize.height));
  const surroundingStyle = useSurroundingStyle(labelId, tracking, OUTLINE_PADDING + borderWidth);
  const border = { borderWidth, borderRadius: borderWidth + OUTLINE_RADIUS };
  return <Animated.View style={[styles.spotlight, border, surroundingStyle, fadeStyle]} />;
}

/** The glowing outline around the label of a bin that the guide leads to. */
export default function LabelOutline({ label, viewSize, hasSpotlight, ...tracking }) {
  const surroundingStyle = useSurroundingStyle(label.id, tracking, OUTLINE_PADDING);
  const fadeStyle = useFadeStyle(label.isFading ? 0 : 1);

  return (
    <>
      {hasSpotlight && (
        <Spotlight
          labelId={label.id}
          viewSize={viewSize}
          tracking={tracking}
          fadeStyle={fadeStyle}
        />
      )}
      <Animated.View
        testID={`outline-${label.content.label}`}
        style={[styles.outline, surroundingStyle, fadeStyle]}
      />
    </>
  );
}
