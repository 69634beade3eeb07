import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSyncEngine } from '../context/SyncContext';

/**
 * Returns the local URI of a photo, or null while its file is not on this device. A missing file
 * is requested from the cloud.
 *
 * @param {Photo|null} photo
 * @param {'thumbnail'|'full'} size
 */
export function usePhotoUri(photo, size) {
  const { photoStore } = useServices();
  const syncEngine = useSyncEngine();
  const getUri = size === 'full' ? photoStore.getUri : photoStore.getThumbnailUri;
  const uri = useSyncExternalStore(photoStore.onChange, () => photo && getUri(photo.fileRef));

  useEffect(() => {
    if (photo && !uri) syncEngine.requestPhoto(photo);
  }, [photo, uri, syncEngine]);

  return uri;
}
