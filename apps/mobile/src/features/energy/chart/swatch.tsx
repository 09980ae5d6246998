import { View, type ViewStyle } from 'react-native';
import { addOpacity, fills, useTheme } from '../../../ui/index.ts';
import type { SeriesColor } from './chart-bar.ts';

const FILL_OPACITY = 0.7;
const SWATCH_SHAPE: ViewStyle = { width: 10, height: 10, borderRadius: 3 };

/** A translucent fill with a solid outline: a piece of a bar, or its sample in a legend. */
export function Swatch({ color, shape = SWATCH_SHAPE }: { color: SeriesColor; shape?: ViewStyle }) {
  const { colors } = useTheme();
  const fill = color === 'outline' ? colors.outline : fills[color];
  const paint = { backgroundColor: addOpacity(fill, FILL_OPACITY), borderColor: colors[color] };
  return <View style={[{ borderWidth: 1 }, paint, shape]} />;
}
