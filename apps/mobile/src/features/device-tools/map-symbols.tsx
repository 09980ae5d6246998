import type { NetworkNode } from '@home-energy/core/model/gateway';
import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme, type ColorName } from '../../ui/index.ts';

interface NodeMarkerProps extends Pick<NetworkNode, 'role'> {
  x: number;
  y: number;
  responded?: boolean;
}

/** A square for the gateway, a disc for a router and a ring for an end device. */
export function NodeMarker({ x, y, role, responded = true }: NodeMarkerProps) {
  const { colors } = useTheme();
  const color = responded ? colors.text : colors.danger;
  if (role === 'coordinator')
    return <Rect x={x - 7} y={y - 7} width={14} height={14} rx={3} fill={color} />;
  if (role === 'router') return <Circle cx={x} cy={y} r={4.5} fill={color} />;
  return <Circle cx={x} cy={y} r={3.25} fill={colors.card} stroke={color} strokeWidth={1.5} />;
}

export function LinkPath({
  path,
  color,
  dashArray,
}: {
  path: string;
  color: ColorName;
  dashArray?: string;
}) {
  const { colors } = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={1.5}
      strokeDasharray={dashArray}
    />
  );
}
