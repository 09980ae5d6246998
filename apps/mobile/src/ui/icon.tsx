import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { addOpacity, fills, radius, useTheme, type ColorName, type FillName } from './theme.ts';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: a label beside it, or on its button, carries the meaning. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.75} />
    </View>
  );
}

interface IconDiscProps {
  icon: LucideIcon;
  /** Neutral without it. */
  tint?: FillName;
  size?: number;
}

export function IconDisc({ icon, tint, size = 36 }: IconDiscProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: tint ? addOpacity(fills[tint], 0.2) : colors.inset,
      }}
    >
      <Icon icon={icon} color={tint ?? 'secondary'} size={Math.round(size * 0.55)} />
    </View>
  );
}
