import { clampToRange } from '@home-energy/core/numbers';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTransitionStyle } from './motion.ts';
import { createStyles, fills, radius, type FillName } from './theme.ts';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  tint?: FillName;
}

export function ProgressBar({ label, progress, tint }: ProgressBarProps) {
  const styles = useStyles();
  const transition = useTransitionStyle('width');
  const percent = Math.round(clampToRange(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.fill,
          tint && { backgroundColor: fills[tint] },
          { width: `${percent}%` },
          transition,
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.inset },
  fill: { height: 8, borderRadius: radius.round, backgroundColor: colors.text },
}));
