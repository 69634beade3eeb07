import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useSnapshot } from '../context/InventoryContext';
import { createCaptionCache } from '../utils/peek/createCaptionCache';
import { createLabelIndex } from '../utils/peek/labelIndex';

const CAPTION_MARGIN = 6;

/**
 * Returns the PeekScene (see utils/peek/createPeekSession.js), or null while the camera is stopped
 * or not measured, so that edits on other screens do not rebuild the label index.
 */
export function usePeekScene({ isActive, targetsByBinId, viewSize, topInset, bottomInset }) {
  const { bins, binsById } = useSnapshot();
  const { fontScale } = useWindowDimensions();
  const viewWidth = viewSize?.width;

  const labelIndex = useMemo(() => (isActive ? createLabelIndex(bins) : null), [isActive, bins]);
  const getCaption = useMemo(
    () => createCaptionCache({ binsById, targetsByBinId, fontScale, viewWidth }),
    [binsById, targetsByBinId, fontScale, viewWidth],
  );

  return useMemo(() => {
    if (!labelIndex || !viewSize) return null;
    const bounds = {
      x: CAPTION_MARGIN,
      y: topInset + CAPTION_MARGIN,
      width: viewSize.width - 2 * CAPTION_MARGIN,
      height: viewSize.height - topInset - bottomInset - 2 * CAPTION_MARGIN,
    };
    return { labelIndex, getCaption, viewSize, bounds };
  }, [labelIndex, getCaption, viewSize, topInset, bottomInset]);
}
