import { useMemo, useState } from 'react';

import { useSnapshot } from '../context/InventoryContext';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { selectCanEdit } from '../store/selectors';
import { parseBinCode } from '../utils/bins/binCodes';
import { getDefaultPaperSize } from '../utils/labels/papers';
import { buildBinLink } from '../utils/links/binLinks';

/** Codes sort as numbers, so B1000 follows B999. */
function buildLabels(bins) {
  return bins
    .map(({ id, code, labelAlias }) => ({ code, labelAlias, url: buildBinLink(id) }))
    .sort((a, b) => parseBinCode(a.code) - parseBinCode(b.code));
}

/**
 * The choices on the Labels screen. `sheet` is the argument of buildLabelSheetHtml. `bins` are
 * those that the user can edit, and without `initialBinIds` all of them start selected.
 */
export function useLabelSheet(initialBinIds) {
  const { localization } = useServices();
  const snapshot = useSnapshot();
  const { preferences, updatePreferences } = usePreferences();
  const [binIds, setBinIds] = useState(initialBinIds);
  const [startIndex, setStartIndex] = useState(0);

  const bins = useMemo(
    () => snapshot.bins.filter((bin) => selectCanEdit(snapshot, bin.zoneId)),
    [snapshot],
  );
  const selectedBins = useMemo(() => {
    if (!binIds) return bins;
    const selectedIds = new Set(binIds);
    return bins.filter((bin) => selectedIds.has(bin.id));
  }, [bins, binIds]);
  const labels = useMemo(() => buildLabels(selectedBins), [selectedBins]);

  const paperSize =
    preferences.paperSize ?? getDefaultPaperSize(localization.getLocales()[0].regionCode);

  return {
    sheet: { labels, paperSize, startIndex, hasCutLines: preferences.hasCutLines },
    bins,
    selectedBins,
    setBinIds,
    setStartIndex,
    setPaperSize: (value) => updatePreferences({ paperSize: value }),
    setHasCutLines: (value) => updatePreferences({ hasCutLines: value }),
  };
}
