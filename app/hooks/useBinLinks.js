import { useEffect, useEffectEvent } from 'react';

import { useOpenBinLink } from './useOpenBinLink';
import { useServices } from '../context/ServicesContext';

/** Opens the bin link that launched the app, and each one that arrives while it runs. */
export function useBinLinks() {
  const { linking, logger } = useServices();
  const openBinLink = useOpenBinLink();
  const handleUrl = useEffectEvent((url) => openBinLink(url));

  useEffect(() => {
    linking.getInitialUrl().then(
      (url) => handleUrl(url),
      (error) => logger.warn('linking.getInitialUrl failed', error),
    );
    return linking.onUrl((url) => handleUrl(url));
  }, [linking, logger]);
}
