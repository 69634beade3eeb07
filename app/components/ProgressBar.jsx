import { View } from 'react-native';

import styles from './ProgressBar.styles';

/** `ratio` is between 0 and 1. */
export default function ProgressBar({ label, ratio }) {
  const percentage = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}
