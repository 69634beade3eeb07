import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useTranslation } from '../../context/TranslationContext';
import Banner from '../Banner';

const BANNER_PROPS_BY_CODE = {
  PURCHASE_FAILED: { icon: 'alert-circle-outline', isError: true },
  PURCHASE_PENDING: { icon: 'hourglass-outline' },
  STORE_UNREACHABLE: { icon: 'cloud-offline-outline', isError: true },
};

/** Says why the last request did not unlock. VoiceOver has no live regions, so it also announces. */
export default function PurchaseNotice({ code }) {
  const message = useTranslation().describeError({ code });
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <Banner message={message} {...BANNER_PROPS_BY_CODE[code]} />;
}
