import ceil from 'lodash/ceil';
import sumBy from 'lodash/sumBy';
import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import { useTranslation } from '../context/TranslationContext';

const UNITS = [
  { key: 'gigabytes', byteCount: 1e9, precision: 1 },
  { key: 'megabytes', byteCount: 1e6, precision: 1 },
  { key: 'kilobytes', byteCount: 1e3, precision: 0 },
];

/** Returns the space that photo files take on this device, as "12.4 MB", or null for none. */
export function usePhotoSize(fileRefs) {
  const { photoStore } = useServices();
  const { t, formatNumber } = useTranslation();
  const byteCount = useMemo(
    () => sumBy(fileRefs, (fileRef) => photoStore.getByteCount(fileRef)),
    [fileRefs, photoStore],
  );
  if (byteCount === 0) return null;

  const unit = UNITS.find((candidate) => byteCount >= candidate.byteCount) ?? UNITS.at(-1);
  const size = formatNumber(ceil(byteCount / unit.byteCount, unit.precision));
  return t(`fileSize.${unit.key}`, { size });
}
