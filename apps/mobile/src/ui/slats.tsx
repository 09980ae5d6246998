import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { Icon } from './icon.tsx';
import { createStyles, fills, radius, spacing, useTheme } from './theme.ts';

/** The gaps that a shutter's slats cut into the sun, thinning towards its lower edge. */
const LOGO_SLATS = [
  { y: 8, height: 5 },
  { y: 20, height: 4 },
  { y: 32, height: 3 },
];

/** The product's mark: a sun behind shutter slats. */
export function Logo({ size = 64 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Circle cx={32} cy={32} r={32} fill={fills.solar} />
        {LOGO_SLATS.map((slat) => (
          <Rect key={slat.y} {...slat} width={64} fill={colors.background} />
        ))}
      </Svg>
    </View>
  );
}

/** An icon in a window whose shutter is partly down. */
export function SlatWindow({ icon }: { icon: LucideIcon }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.window}>
      <View style={styles.slat} />
      <View style={styles.slat} />
      <View style={styles.slat} />

      <View style={styles.pane}>
        <Icon icon={icon} color="secondary" size={36} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  window: {
    width: 104,
    height: 112,
    gap: 3,
    padding: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  slat: { height: 8, borderRadius: 4, backgroundColor: colors.hairline },
  pane: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
