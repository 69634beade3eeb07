import { ScrollView, View } from 'react-native';

import AppText from './AppText';
import styles from './EmptyState.styles';
import { useMeasuredSize } from '../hooks/useMeasuredSize';

/** In less height, as above a keyboard, the drawing would push the actions out of view. */
const MIN_HEIGHT_WITH_DRAWING = 410;

/** A line drawing, a title, one sentence, and the next actions as `children`. It scrolls. */
export default function EmptyState({ drawing, title, message, children }) {
  const [size, handleLayout] = useMeasuredSize();
  const isShort = size !== null && size.height < MIN_HEIGHT_WITH_DRAWING && Boolean(children);

  return (
    <ScrollView
      onLayout={handleLayout}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {!isShort && drawing}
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
