import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { addOpacity, useTheme, type ColorName } from '../../../ui/index.ts';

const SIZE = 248;
const CENTER = SIZE / 2;
const SWEEP_RADIANS = 1.5 * Math.PI;
const TICK_COUNT = 47;
const TICK_LENGTH = 16;
const TICK_INDEXES = [...Array(TICK_COUNT).keys()];

/** Clockwise from the lower left. */
function getTickLine(index: number, length: number) {
  const angle = (index / (TICK_COUNT - 1) - 0.5) * SWEEP_RADIANS;
  const outerRadius = CENTER - 4;
  const innerRadius = outerRadius - length;
  return {
    x1: CENTER + outerRadius * Math.sin(angle),
    y1: CENTER - outerRadius * Math.cos(angle),
    x2: CENTER + innerRadius * Math.sin(angle),
    y2: CENTER - innerRadius * Math.cos(angle),
  };
}

interface DialProps {
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
  /** The figure in the middle, which carries the meaning. */
  children: ReactNode;
}

/** A graduated arc, coloured up to `fraction`. */
export function Dial({ fraction, color, children }: DialProps) {
  const { colors } = useTheme();
  const currentIndex = Math.round(fraction * (TICK_COUNT - 1));
  return (
    <View style={styles.dial}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          {TICK_INDEXES.map((index) => (
            <Line
              key={index}
              {...getTickLine(index, index === currentIndex ? 1.75 * TICK_LENGTH : TICK_LENGTH)}
              stroke={index <= currentIndex ? colors[color] : addOpacity(colors.outline, 0.5)}
              strokeWidth={4}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin takes back the gap at the bottom of the arc.
  dial: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    marginBottom: -28,
  },
});
