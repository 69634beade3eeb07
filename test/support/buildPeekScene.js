import { randomUUID } from 'node:crypto';

import { formatBinCode } from '../../app/utils/bins/binCodes';
import { createCaptionCache } from '../../app/utils/peek/createCaptionCache';
import { createLabelIndex } from '../../app/utils/peek/labelIndex';

/** Returns a Bin as screens read it. An item is a name or `{ name, checkedOutAt }`. */
export function buildPeekBin({ code = 'B001', labelAlias = null, items = [] } = {}) {
  const buildItem = (item) => ({
    id: randomUUID(),
    ...(typeof item === 'string' ? { name: item } : item),
  });
  return { id: randomUUID(), code, labelAlias, items: items.map(buildItem) };
}

export function buildPeekBins(binCount) {
  const items = ['Tent', 'Stove', 'Rope', 'Lamp'];
  return Array.from({ length: binCount }, (_, index) =>
    buildPeekBin({ code: formatBinCode(index + 1), items }),
  );
}

/** Returns a PeekScene whose captions may cover the whole view. */
export function buildPeekScene({ bins, viewSize, guidedBins = [] }) {
  const getCaption = createCaptionCache({
    binsById: new Map(bins.map((bin) => [bin.id, bin])),
    targetsByBinId: new Map(guidedBins.map((bin) => [bin.id, { bin, items: [] }])),
    fontScale: 1,
    viewWidth: viewSize.width,
  });
  const bounds = { x: 0, y: 0, ...viewSize };
  return { labelIndex: createLabelIndex(bins), getCaption, viewSize, bounds };
}
