import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createStyles, radius, spacing, useTheme, type ColorName } from './theme.ts';
import { Touchable } from './touchable.tsx';

const CONTENT_COLORS = {
  primary: 'background',
  secondary: 'text',
  plain: 'text',
  danger: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers, where it needs context: "Launch Good night". */
  accessibilityLabel?: string;
  disabled?: boolean;
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', icon, loading = false, disabled = false } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => props.onPress()}
      style={[styles.button, styles[variant], props.style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <Icon icon={icon} color={color} />}
      <Text variant="strong" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'accessibilityLabel' | 'loading'> {
  icon: LucideIcon;
  color?: ColorName;
}

export function IconButton({ label, icon, variant = 'plain', color, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      style={[styles.iconButton, styles[variant], props.style]}
    >
      <Icon icon={icon} color={color ?? CONTENT_COLORS[variant]} size={22} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  iconButton: { alignItems: 'center', borderRadius: radius.control },
  primary: { backgroundColor: colors.text },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  danger: { borderWidth: 1, borderColor: colors.danger },
  plain: { paddingHorizontal: spacing.xs },
}));
