import memoize from 'lodash/memoize';

import { getCaptionDimensions } from './captionGeometry';
import { describeCaption } from './describeCaption';

/**
 * Returns `getCaption(binIds)`, which gives `{ content, dimensions }`. The result keeps its identity
 * from frame to frame, which is how Peek knows that nothing needs rendering.
 */
export function createCaptionCache({ binsById, targetsByBinId, fontScale, viewWidth }) {
  function buildCaption(binIds) {
    const bins = binIds.map((binId) => binsById.get(binId));
    const content = describeCaption(bins, targetsByBinId);
    return { content, dimensions: getCaptionDimensions(content, { fontScale, viewWidth }) };
  }
  return memoize(buildCaption, (binIds) => binIds.join());
}
