import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import type { OptionValue } from './option.ts';
import type { SingleChoiceProps } from './segmented-control.tsx';
import { Text } from './text.tsx';
import { createStyles, radius, spacing } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: LucideIcon;
  disabled?: boolean;
}

export function Chip({ label, role = 'button', selected = false, icon, ...props }: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selectedChip]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<Value extends OptionValue> extends SingleChoiceProps<Value> {
  /** Takes several lines instead of scrolling sideways. */
  wrap?: boolean;
  /** Further chips, after the options. */
  children?: ReactNode;
}

/** One choice among any number. */
export function ChipGroup<Value extends OptionValue>({ wrap, ...props }: ChipGroupProps<Value>) {
  const chips = (
    <Row wrap={wrap} role="radiogroup" aria-label={props.label} gap="sm" style={{ rowGap: 0 }}>
      {props.options.map(({ value, label, icon }) => (
        <Chip
          key={String(value)}
          role="radio"
          label={label}
          icon={icon}
          selected={value === props.value}
          disabled={props.disabled}
          onPress={() => value !== props.value && props.onChange(value)}
        />
      ))}
      {props.children}
    </Row>
  );
  if (wrap) return chips;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0 }}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  selectedChip: { backgroundColor: colors.text, borderColor: colors.text },
}));
