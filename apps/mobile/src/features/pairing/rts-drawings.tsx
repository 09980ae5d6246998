import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { fills, useTheme } from '../../ui/index.ts';

const SIZE = { width: 160, height: 168 };
const SLAT_OFFSETS = [12, 30, 48, 66, 84];

/** The back of a remote, with its PROG button ringed. */
export function RemoteDrawing() {
  const { colors } = useTheme();
  return (
    <Svg {...SIZE} fill="none" strokeWidth={1.5}>
      <Rect
        x={42}
        y={4}
        width={76}
        height={160}
        rx={20}
        fill={colors.inset}
        stroke={colors.outline}
      />
      <Rect x={56} y={100} width={48} height={48} rx={8} stroke={colors.outline} />
      <Circle cx={80} cy={52} r={7} fill={colors.text} />
      <Circle cx={80} cy={52} r={16} stroke={colors.text} />
      <Circle cx={80} cy={52} r={26} stroke={colors.text} opacity={0.3} />
    </Svg>
  );
}

/** A shutter that moves a little each way. */
export function JogDrawing() {
  const { colors } = useTheme();
  return (
    <Svg {...SIZE} fill="none" strokeWidth={1.5}>
      <Rect
        x={24}
        y={4}
        width={112}
        height={160}
        rx={12}
        fill={colors.inset}
        stroke={colors.outline}
      />
      {SLAT_OFFSETS.map((y) => (
        <Rect key={y} x={32} y={y} width={96} height={15} rx={4} fill={fills.cover} />
      ))}
      <Path
        d="M80 112v38M71 121l9-9 9 9M71 141l9 9 9-9"
        stroke={colors.text}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
