import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent. The control around it carries the accessibility label. */
export default function PhotoImage({ uri, ...props }) {
  return (
    <Image accessibilityLabel="" source={{ uri }} style={StyleSheet.absoluteFill} {...props} />
  );
}
