import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import styles from './Screen.styles';

const MIN_BOTTOM_PADDING = 16;

/**
 * Fills its pane inside the safe area: a fixed `header`, the content, and a fixed `footer` of
 * buttons. With `isScrollable` the content scrolls and gets the screen margin; without it the
 * child, usually a RecyclingList, does both itself.
 */
export default function Screen({ header, footer, isScrollable = false, children }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, MIN_BOTTOM_PADDING);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </View>
  );
}
