import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';

/** Returns the connected Google address, null when disconnected, and undefined while it loads. */
export function useDriveEmailAddress() {
  const { cloudStore, logger } = useServices();
  const [emailAddress, setEmailAddress] = useState(undefined);

  useEffect(() => {
    function loadEmailAddress() {
      cloudStore.connection.getEmailAddress().then(setEmailAddress, (error) => {
        logger.warn('connection.getEmailAddress failed', error);
        setEmailAddress(null);
      });
    }
    loadEmailAddress();
    return cloudStore.onChange(loadEmailAddress);
  }, [cloudStore, logger]);

  return emailAddress;
}
