import { useEffect, useState } from 'react';

import { usePreferences } from '../context/PreferencesContext';
import { getRecognitionNotice, isModelMissing } from '../utils/capture/getRecognitionNotice';

/** Returns Review's notice for the draft's `photos`. A device without a model gets it only once. */
export function useRecognitionNotice(photos) {
  const { preferences, updatePreferences } = usePreferences();
  const [wasSeenBefore] = useState(preferences.hasSeenUnsupportedNotice);
  const notice = getRecognitionNotice(photos);
  const isAboutDevice = isModelMissing(notice?.code);

  useEffect(() => {
    if (isAboutDevice && !wasSeenBefore) updatePreferences({ hasSeenUnsupportedNotice: true });
  }, [isAboutDevice, wasSeenBefore, updatePreferences]);

  return isAboutDevice && wasSeenBefore ? null : notice;
}
