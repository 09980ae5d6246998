import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { addOpacity, fills, radius, spacing, useTheme, type ColorName } from './theme.ts';

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export function useToneColors(tone: Tone): { color: ColorName; backgroundColor: string } {
  const { colors } = useTheme();
  if (tone === 'neutral') return { color: 'secondary', backgroundColor: colors.inset };
  // The warning colour is dark enough for text, so its own tint is grey.
  const tint = tone === 'warning' ? fills.on : colors[tone];
  return { color: tone, backgroundColor: addOpacity(tint, 0.1) };
}

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { color, backgroundColor } = useToneColors(tone);
  const shape = { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radius.round };
  // The outer row keeps the badge from stretching across a column.
  return (
    <Row>
      <Row gap="xs" style={[shape, { backgroundColor, flexShrink: 1 }]}>
        {icon && <Icon icon={icon} color={color} size={14} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}
