import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { addOpacity, useTheme, type ColorName } from '../../../ui/index.ts';
import { DIAL_RADIUS, DIAL_SIZE, toDialPoint } from './dial-geometry.ts';

export const TICK_LENGTH = 16;
const TICK_COUNT = 47;
const TICK_INDEXES = [...Array(TICK_COUNT).keys()];

function getTickLine(index: number) {
  const fraction = index / (TICK_COUNT - 1);
  const outer = toDialPoint(fraction, DIAL_RADIUS);
  const inner = toDialPoint(fraction, DIAL_RADIUS - TICK_LENGTH);
  return { x1: outer.x, y1: outer.y, x2: inner.x, y2: inner.y };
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
        <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
          {TICK_INDEXES.map((index) => (
            <Line
              key={index}
              {...getTickLine(index)}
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
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    marginBottom: -28,
  },
});
