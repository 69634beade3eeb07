import { Path, Rect } from 'react-native-svg';

import { colors } from '../../theme';
import LineDrawing from '../drawings/LineDrawing';

/** A microphone that hears nothing or, with `isOff`, one that is struck out. */
export default function MicrophoneDrawing({ isOff }) {
  return (
    <LineDrawing>
      <Rect
        x={72}
        y={20}
        width={36}
        height={66}
        rx={18}
        stroke={colors.accent}
        fill={colors.accentSurface}
      />
      <Path stroke={colors.control} d="M58 66a32 32 0 0 0 64 0M90 99v21M72 121h36" />
      {isOff ? (
        <>
          <Path stroke={colors.background} strokeWidth={11} d="M48 22l84 88" />
          <Path stroke={colors.control} d="M48 22l84 88" />
        </>
      ) : (
        <Path strokeDasharray="1 9" d="M8 66h36M141 66h36" />
      )}
    </LineDrawing>
  );
}
