import { useIncomingUrls } from './useIncomingUrls';
import { useOpenBinLink } from './useOpenBinLink';

/** Opens the bin link that launched the app, and each one that arrives while it runs. */
export function useBinLinks() {
  const openBinLink = useOpenBinLink();
  useIncomingUrls(openBinLink);
}
