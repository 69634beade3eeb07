import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import styles, { STEM_INSET } from './Caption.styles';
import CaptionBody from './CaptionBody';
import { useFadeStyle } from './useFadeStyle';
import { useTranslation } from '../../context/TranslationContext';
import { sizes } from '../../theme';
import { clampStart } from '../../utils/peek/boxes';
import { getCaptionBox } from '../../utils/peek/captionGeometry';
import { predictLabelBox } from '../../utils/peek/labelMotion';
import Touchable from '../Touchable';

const DIMMED_OPACITY = 0.4;
/** For the moment between `motions` dropping a label and React unmounting it. */
const OFFSCREEN_STYLE = { transform: [{ translateX: -10000 }, { translateY: 0 }] };

function useCaptionMotion({ id, dimensions, placement }, { motions, time, bounds }) {
  const size = dimensions[placement.size];
  const { side } = placement;

  const positionStyle = useAnimatedStyle(() => {
    const motion = motions.get()[id];
    if (!motion) return OFFSCREEN_STYLE;
    const { x, y } = getCaptionBox(predictLabelBox(motion, time.get()), size, side, bounds);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  // The stem still points at the label when the edge of the view holds the caption back.
  const stemStyle = useAnimatedStyle(() => {
    const motion = motions.get()[id];
    if (!motion) return OFFSCREEN_STYLE;
    const labelBox = predictLabelBox(motion, time.get());
    const offset = labelBox.x + labelBox.width / 2 - getCaptionBox(labelBox, size, side, bounds).x;
    const translateX = clampStart(offset, 0, STEM_INSET, size.width - 2 * STEM_INSET);
    return { transform: [{ translateX }, { translateY: 0 }] };
  });

  return { size, positionStyle, stemStyle };
}

/** The floating caption of one VisibleLabel (see utils/peek/createPeekSession.js). */
export default function Caption({ label, isGuiding, onOpenBins, ...tracking }) {
  const { t } = useTranslation();
  const { content, placement, isFading } = label;
  const { size, positionStyle, stemStyle } = useCaptionMotion(label, tracking);
  const isMatch = isGuiding && content.isMatch;
  const restingOpacity = isGuiding && !isMatch ? DIMMED_OPACITY : 1;
  const fadeStyle = useFadeStyle(isFading ? 0 : restingOpacity);
  // A chip is lower than a touch target, so its touch area extends past it.
  const touchMargin = Math.max(0, (sizes.touchTarget - size.height) / 2);

  const { binIds, lines, entryCount } = content;
  const title =
    binIds.length > 1
      ? t('peek.caption.shared', { count: binIds.length, label: content.label })
      : content.label;
  const emptyText = t(content.hasTakenOutItems ? 'peek.caption.allTakenOut' : 'bin.empty');
  const spokenLines = lines.map((line) => line.text);
  if (entryCount > lines.length) {
    spokenLines.push(t('peek.caption.more', { count: entryCount - lines.length }));
  }

  return (
    <Animated.View
      testID={`caption-${content.label}`}
      style={[styles.caption, size, positionStyle, fadeStyle]}
    >
      {placement.side !== 'over' && (
        <Animated.View
          style={[styles.stem, styles[placement.side], isMatch && styles.matchStem, stemStyle]}
        />
      )}
      <Touchable
        aria-label={`${title}. ${spokenLines.join(', ') || emptyText}`}
        aria-selected={isMatch}
        onPress={() => onOpenBins(binIds, { title, subtitle: t('peek.caption.chooseBin') })}
        style={[styles.touchArea, { marginVertical: -touchMargin, paddingVertical: touchMargin }]}
      >
        <View style={[styles.card, styles[placement.size], isMatch && styles.matchCard]}>
          <CaptionBody
            content={content}
            size={placement.size}
            title={title}
            emptyText={emptyText}
          />
        </View>
      </Touchable>
    </Animated.View>
  );
}
