import { View } from 'react-native';

import EmptyState from '../EmptyState';
import styles from './PanePlaceholder.styles';

/** Fills a second pane that has nothing open. It takes EmptyState's props. */
export default function PanePlaceholder(props) {
  return (
    <View style={styles.pane}>
      <EmptyState {...props} />
    </View>
  );
}
