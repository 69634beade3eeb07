import { Text } from 'react-native';

import styles from './HighlightedText.styles';
import { splitHighlights } from '../../utils/search/splitHighlights';

/** Goes inside an AppText, and colours the parts of `text` that match the query's `terms`. */
export default function HighlightedText({ text, terms }) {
  return splitHighlights(text, terms).map((run, index) =>
    run.isMatch ? (
      <Text key={index} style={styles.match}>
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
}
