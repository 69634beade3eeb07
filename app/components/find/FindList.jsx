import { FlashList } from '@shopify/flash-list';

import styles from './FindList.styles';

/** The list under the search field. Its rows can be pressed while the keyboard is up. */
export default function FindList(props) {
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}
