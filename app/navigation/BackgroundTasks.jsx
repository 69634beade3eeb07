import { useBinLinks } from '../hooks/useBinLinks';
import { useInviteLinks } from '../hooks/useInviteLinks';
import { usePhotoCleanup } from '../hooks/usePhotoCleanup';
import { useSyncNotices } from '../hooks/useSyncNotices';
import { useSystemSearch } from '../hooks/useSystemSearch';

/** Work that belongs to no screen. It mounts once the store and the navigator are ready. */
export default function BackgroundTasks() {
  useBinLinks();
  useInviteLinks();
  usePhotoCleanup();
  useSyncNotices();
  useSystemSearch();
  return null;
}
