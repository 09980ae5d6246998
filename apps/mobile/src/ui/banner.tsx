import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useToneColors, type Tone } from './badge.tsx';
import { Button, type ButtonProps } from './button.tsx';
import { Icon } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { radius, spacing } from './theme.ts';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonProps;
}

export function Banner({ title, message, tone = 'neutral', icon, action }: BannerProps) {
  const { color, backgroundColor } = useToneColors(tone);
  const isProblem = tone === 'warning' || tone === 'danger';
  return (
    <Row
      role={isProblem ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      style={{ padding: spacing.md, borderRadius: radius.card, backgroundColor }}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} color={color} size={22} />
      <Column flex gap="xs" align="flex-start">
        {title !== undefined && <Text variant="strong">{title}</Text>}
        {message !== undefined && <Text variant={title ? 'caption' : 'body'}>{message}</Text>}
        {action && <Button variant="secondary" style={{ marginTop: spacing.xs }} {...action} />}
      </Column>
    </Row>
  );
}
