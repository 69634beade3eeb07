import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../theme';

/** A decorative Ionicons glyph; the control around it carries the accessibility label. */
export default function Icon({ name, size = 22, color = 'text', style }) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
