import { Path } from 'react-native-svg';

import LineDrawing from './LineDrawing';
import ToteShape from './ToteShape';
import { colors } from '../../theme';

/** One tote on a shelf. `isAbsent` draws where it was, and `hasViewfinder` frames it. */
export default function ToteDrawing({ isAbsent = false, hasViewfinder = false }) {
  return (
    <LineDrawing>
      {hasViewfinder ? (
        <Path
          stroke={colors.control}
          d="M12 38V22q0-10 10-10h16M142 12h16q10 0 10 10v16M168 104v16q0 10-10 10h-16M38 130H22q-10 0-10-10v-16"
        />
      ) : (
        <Path d="M10 108h160M30 108v18M150 108v18" />
      )}
      <ToteShape x={37} y={39} scale={1.6} isAbsent={isAbsent} />
    </LineDrawing>
  );
}
