import { Path } from 'react-native-svg';

import LineDrawing from './LineDrawing';
import ToteShape from './ToteShape';

export default function RackDrawing() {
  return (
    <LineDrawing>
      <Path d="M3 4v132M177 4v132M3 62h174M3 124h174" />
      <ToteShape x={19} y={18} />
      <ToteShape x={96} y={18} isAbsent />
      <ToteShape x={19} y={80} isAbsent />
      <ToteShape x={96} y={80} isAbsent />
    </LineDrawing>
  );
}
