import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStyles, fills, radius, spacing, useTransitionStyle } from '../../../ui/index.ts';
import { END_MARGIN, SLIDER_HEIGHT } from './slider-scale.tsx';

const SLAT_HEIGHT = 17;
const SLAT_GAP = 3;
const RAIL_HEIGHT = 20;
const FRAME_PADDING = END_MARGIN - RAIL_HEIGHT / 2;
const SLAT_INDEXES = [...Array(Math.ceil(SLIDER_HEIGHT / (SLAT_HEIGHT + SLAT_GAP))).keys()];

interface SlidingLayerProps {
  /** Where the middle of the bottom rail is. */
  offsetY: number;
  isAnimated: boolean;
}

function useSlideStyle({ offsetY, isAnimated }: SlidingLayerProps) {
  const transition = useTransitionStyle('transform');
  return [
    { transform: [{ translateY: offsetY + RAIL_HEIGHT / 2 - FRAME_PADDING - SLIDER_HEIGHT }] },
    isAnimated ? transition : { ...transition, transitionDuration: 0 },
  ];
}

function Slats({ isFaint = false, ...props }: SlidingLayerProps & { isFaint?: boolean }) {
  const styles = useStyles();
  return (
    <Animated.View style={[styles.layer, isFaint && styles.faint, useSlideStyle(props)]}>
      {SLAT_INDEXES.map((index) => (
        <View key={index} style={styles.slat} />
      ))}
    </Animated.View>
  );
}

function Rail({ hasGrip, ...props }: SlidingLayerProps & { hasGrip: boolean }) {
  const styles = useStyles();
  return (
    <Animated.View style={[styles.layer, useSlideStyle(props)]}>
      <View style={styles.rail}>{hasGrip && <View style={styles.grip} />}</View>
    </Animated.View>
  );
}

interface ShutterDrawingProps {
  /** Undefined when the position is unknown. */
  positionY: number | undefined;
  /** Where the cover is being dragged or sent. */
  targetY: number | undefined;
  isDragging: boolean;
  isEstimated: boolean;
  hasGrip: boolean;
}

/** The sun behind a shutter. The slats that it has yet to travel, up or down, are faint. */
export function ShutterDrawing({
  positionY,
  targetY,
  isDragging,
  isEstimated,
  hasGrip,
}: ShutterDrawingProps) {
  const styles = useStyles();
  const railY = targetY ?? positionY;
  const [upperY, lowerY] =
    railY === undefined
      ? [-RAIL_HEIGHT, SLIDER_HEIGHT - END_MARGIN]
      : [Math.min(railY, positionY ?? railY), Math.max(railY, positionY ?? railY)];

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.frame, isEstimated && styles.dashed]} />
      <View style={styles.pane}>
        <View style={styles.sun} />
        <Slats isFaint offsetY={lowerY} isAnimated={!isDragging} />
        <Slats offsetY={upperY} isAnimated={!isDragging} />
        {railY !== undefined && <Rail offsetY={railY} isAnimated={!isDragging} hasGrip={hasGrip} />}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    borderWidth: 1.5,
    borderColor: colors.cover,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  dashed: { borderStyle: 'dashed' },
  pane: {
    flex: 1,
    margin: FRAME_PADDING,
    overflow: 'hidden',
    borderRadius: radius.card - FRAME_PADDING,
  },
  sun: {
    alignSelf: 'center',
    width: 64,
    height: 64,
    marginTop: 88,
    borderRadius: radius.round,
    backgroundColor: fills.solar,
  },
  layer: {
    position: 'absolute',
    width: '100%',
    height: SLIDER_HEIGHT,
    justifyContent: 'flex-end',
    gap: SLAT_GAP,
  },
  faint: { opacity: 0.35 },
  slat: { height: SLAT_HEIGHT, borderRadius: spacing.xs, backgroundColor: fills.cover },
  rail: {
    height: RAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.xs,
    backgroundColor: colors.cover,
  },
  grip: { width: 40, height: 4, borderRadius: radius.round, backgroundColor: colors.card },
}));
