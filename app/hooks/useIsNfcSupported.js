import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';

/** False until the device has answered. */
export function useIsNfcSupported() {
  const { nfc, logger } = useServices();
  const [isSupported, setIsSupported] = useState(false);

  useEffect(() => {
    nfc.isSupported().then(setIsSupported, (error) => logger.warn('nfc.isSupported failed', error));
  }, [nfc, logger]);

  return isSupported;
}
