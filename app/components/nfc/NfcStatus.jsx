import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import AppText from '../AppText';
import NfcDrawing from './NfcDrawing';
import styles from './NfcStatus.styles';

/** The body of an NFC sheet. `status` is 'waiting', 'success' or 'failure'. */
export default function NfcStatus({ status, title, message, children }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <View style={styles.container}>
      <NfcDrawing status={status} />
      {children}
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}
