import { useMemo } from 'react';

import { useTranslation } from '../context/TranslationContext';
import { mergeCandidates } from '../utils/capture/mergeCandidates';

/** Returns the merged items of the draft photos that have been recognized so far. */
export function useCandidates(photos) {
  const { language } = useTranslation();
  return useMemo(() => mergeCandidates(photos, language), [photos, language]);
}
