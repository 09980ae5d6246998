import type { LucideIcon } from 'lucide-react-native';
import { Icon, Row, Text, useToneColors, type Tone } from '../../../ui/index.ts';

interface StatusLineProps {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
}

export function StatusLine({ icon, text, tone = 'neutral' }: StatusLineProps) {
  const { color } = useToneColors(tone);
  return (
    <Row gap="xs" align="flex-start" style={{ paddingTop: 2 }}>
      <Icon icon={icon} color={color} size={17} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}
