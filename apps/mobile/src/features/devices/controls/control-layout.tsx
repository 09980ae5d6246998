import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Column,
  createStyles,
  Icon,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
} from '../../../ui/index.ts';

/** Of the scale on one side of a slider, and of the buttons on the other. */
const SIDE_WIDTH = 72;

/** The device's state in words. The caption's line is always there, so that nothing shifts. */
export function StateHeadline({ title, caption }: { title: string; caption?: string }) {
  return (
    <Column accessible role="status" gap="none" align="center">
      <Text variant="title" align="center" tabular maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Text variant="caption" color="secondary" align="center" tabular>
        {caption || ' '}
      </Text>
    </Column>
  );
}

/** Centres a slider, with its buttons under the right thumb. */
export function SliderWithButtons({
  slider,
  children,
}: {
  slider: ReactNode;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Row gap="sm" justify="center" align="stretch">
      <View style={styles.scaleArea} />
      {slider}
      <Column gap="sm" style={styles.buttons}>
        {children}
      </Column>
    </Row>
  );
}

interface ControlButtonProps {
  label: string;
  icon: LucideIcon;
  disabled: boolean;
  onPress(): void;
}

export function ControlButton({ label, icon, disabled, onPress }: ControlButtonProps) {
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={useStyles().button}>
      <Icon icon={icon} size={24} />
      <Text variant="label" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scaleArea: { width: SIDE_WIDTH, flexShrink: 1 },
  buttons: { width: SIDE_WIDTH },
  button: {
    flex: 1,
    maxWidth: 96,
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
}));
