import styles from './FindList.styles';
import RecyclingList from '../RecyclingList';

/** The list under the search field. Its rows can be pressed while the keyboard is up. */
export default function FindList(props) {
  return (
    <RecyclingList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}
