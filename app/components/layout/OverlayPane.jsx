import { View } from 'react-native';

import styles from './OverlayPane.styles';
import { useLayout } from '../../context/LayoutContext';

/**
 * Covers the window, or only the pane after the hinge when there is one, for sheets and toasts.
 * `isTyping` selects the upper half in tabletop posture, where the keyboard takes the lower.
 */
export default function OverlayPane({ isTyping = false, children }) {
  const { kind, hasHinge, primarySize, gapSize } = useLayout();

  function getPaneStyle() {
    if (!hasHinge) return null;
    if (kind !== 'tabletop') return { left: primarySize + gapSize };
    return isTyping ? { bottom: 'auto', height: primarySize } : { top: primarySize + gapSize };
  }

  return <View style={[styles.pane, getPaneStyle()]}>{children}</View>;
}
