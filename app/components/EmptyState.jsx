import { ScrollView, View } from 'react-native';

import AppText from './AppText';
import styles from './EmptyState.styles';

/** A line drawing, a title, one sentence, and the next actions as `children`. It scrolls. */
export default function EmptyState({ drawing, title, message, children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {drawing}
      <AppText role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="secondaryText" style={styles.message}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}
