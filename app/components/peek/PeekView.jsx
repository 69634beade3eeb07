import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import GuideCard from './GuideCard';
import LivePeek from './LivePeek';
import PeekAccessState from './PeekAccessState';
import styles from './PeekView.styles';
import { useSnapshot } from '../../context/InventoryContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useIsForeground } from '../../hooks/useAppState';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { resolveGuideTargets } from '../../utils/peek/resolveGuideTargets';

/**
 * The camera with its captions, or the reason that it cannot run. It fills its parent.
 *
 * @param {object} props
 * @param {{targets: {binId: string, itemId: string|null}[], query?: string}|null} props.guide
 * @param {(binIds: string[]) => void} props.onVisibleBinsChange Called when that set changes.
 * @param {boolean} props.isCompact For a short pane: leaves out the search bar.
 */
export default function PeekView({
  guide,
  onEndGuide,
  onOpenBin,
  onVisibleBinsChange = () => {},
  isCompact = false,
}) {
  const snapshot = useSnapshot();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { permission, requestPermission } = useCameraPermission();
  const [isUnavailable, setIsUnavailable] = useState(false);

  const targetsByBinId = useMemo(() => resolveGuideTargets(snapshot, guide), [snapshot, guide]);
  useAndroidBack(isFocused && Boolean(guide), onEndGuide);

  // The card names the shelf, which is of use without a camera too.
  const guideCard = guide && snapshot.status === 'ready' && (
    <GuideCard
      guide={guide}
      targets={Array.from(targetsByBinId.values())}
      onOpenBin={onOpenBin}
      onDone={onEndGuide}
    />
  );

  if (permission === null) return <View style={styles.view} />;
  if (permission !== 'granted' || isUnavailable) {
    return (
      <PeekAccessState
        reason={permission === 'granted' ? 'unavailable' : permission}
        isCompact={isCompact}
        footer={guideCard}
        onRequestPermission={requestPermission}
        onRetry={() => setIsUnavailable(false)}
      />
    );
  }
  return (
    <LivePeek
      isActive={isFocused && isForeground}
      isCompact={isCompact}
      targetsByBinId={targetsByBinId}
      guideCard={guideCard}
      onOpenBin={onOpenBin}
      onVisibleBinsChange={onVisibleBinsChange}
      onUnavailable={() => setIsUnavailable(true)}
    />
  );
}
