import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';

/** Calls `onUrl` with the URL that launched the app, and with each one that arrives later. */
export function useIncomingUrls(onUrl) {
  const { linking, logger } = useServices();
  const handleUrl = useEffectEvent((url) => {
    if (url) onUrl(url);
  });

  useEffect(() => {
    linking.getInitialUrl().then(
      (url) => handleUrl(url),
      (error) => logger.warn('linking.getInitialUrl failed', error),
    );
    return linking.onUrl((url) => handleUrl(url));
  }, [linking, logger]);
}
