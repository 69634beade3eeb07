import { useKeyboardState } from 'react-native-keyboard-controller';

import { useLayout } from '../../context/LayoutContext';
import EmptyState from '../EmptyState';

/** An EmptyState that drops its drawing where it would push the buttons out of view. */
export default function FindState({ drawing, ...props }) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isHalfHeight = useLayout().kind === 'tabletop';
  return <EmptyState drawing={isKeyboardVisible || isHalfHeight ? null : drawing} {...props} />;
}
