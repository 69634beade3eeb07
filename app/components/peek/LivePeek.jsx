import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import CaptionLayer from './CaptionLayer';
import styles from './LivePeek.styles';
import NoBinsCard from './NoBinsCard';
import PeekSearchBar from './PeekSearchBar';
import PeekStatus from './PeekStatus';
import PeekTopBar from './PeekTopBar';
import { useOpenBins } from './useOpenBins';
import { useSnapshot } from '../../context/InventoryContext';
import { useServices } from '../../context/ServicesContext';
import { useGuidePulses } from '../../hooks/useGuidePulses';
import { useIsLookingForBins } from '../../hooks/useIsLookingForBins';
import { useLabelTracking } from '../../hooks/useLabelTracking';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { usePeekScene } from '../../hooks/usePeekScene';
import { useVisibleBinsReport } from '../../hooks/useVisibleBinsReport';

/** The running camera, its captions and its controls. `guideCard` replaces the search bar. */
export default function LivePeek({
  isActive,
  isCompact,
  targetsByBinId,
  guideCard,
  onOpenBin,
  onVisibleBinsChange,
  onUnavailable,
}) {
  const { camera, logger } = useServices();
  const { status, bins } = useSnapshot();
  const insets = useSafeAreaInsets();
  const isLookingForBins = useIsLookingForBins();
  const openBins = useOpenBins(onOpenBin);
  const [viewSize, handleViewLayout] = useMeasuredSize();
  const [topBarSize, handleTopBarLayout] = useMeasuredSize();
  const [bottomBarSize, handleBottomBarLayout] = useMeasuredSize();
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  if (isTorchOn && !isActive) setIsTorchOn(false);

  const scene = usePeekScene({
    isActive,
    targetsByBinId,
    viewSize,
    topInset: topBarSize?.height ?? 0,
    bottomInset: bottomBarSize?.height ?? 0,
  });
  const { labels, motions, pulseStrength, getPulseIntervalMs, handleFrame } = useLabelTracking(
    scene,
    isActive,
  );
  const labelsInView = useMemo(() => labels.filter((label) => !label.isFading), [labels]);
  const isGuiding = targetsByBinId.size > 0;
  useGuidePulses(isGuiding && pulseStrength !== null, getPulseIntervalMs);
  useVisibleBinsReport(labelsInView, onVisibleBinsChange);

  const hasNoBins = status === 'ready' && bins.length === 0 && !isLookingForBins;
  const sideMargins = { marginLeft: insets.left, marginRight: insets.right };
  return (
    <View style={styles.view}>
      <camera.PeekCamera
        isActive={isActive}
        isTorchOn={isTorchOn}
        onFrame={handleFrame}
        onReady={(capabilities) => setHasTorch(capabilities.hasTorch)}
        onUnavailable={onUnavailable}
        onError={(error) => logger.warn('The Peek camera reported an error', error)}
        onLayout={handleViewLayout}
        style={styles.camera}
      />
      {scene && (
        <CaptionLayer
          labels={labels}
          motions={motions}
          scene={scene}
          isGuiding={isGuiding}
          onOpenBins={openBins}
        />
      )}
      <PeekTopBar
        hasTorch={hasTorch}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onLayout={handleTopBarLayout}
      >
        {!hasNoBins && (
          <PeekStatus
            labelCount={labelsInView.length}
            targetsByBinId={targetsByBinId}
            pulseStrength={pulseStrength}
          />
        )}
      </PeekTopBar>
      <View
        onLayout={handleBottomBarLayout}
        style={[styles.bottomBar, sideMargins, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.controls}>
          {hasNoBins && !guideCard && <NoBinsCard />}
          {guideCard || (!isCompact && <PeekSearchBar />)}
        </View>
      </View>
    </View>
  );
}
