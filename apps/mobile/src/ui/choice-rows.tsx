import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './icon.tsx';
import { ListRow, type ListRowProps } from './list-row.tsx';
import { Text } from './text.tsx';
import { createStyles, radius, spacing } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

function CheckMark({ isChecked, isRound = false }: { isChecked: boolean; isRound?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isRound && styles.round, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} color="background" size={16} />}
    </View>
  );
}

/** A checkbox with its label, outside a list. */
export function Checkbox({ label, value, onChange, disabled }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.checkbox}
    >
      <CheckMark isChecked={value} />
      <Text>{label}</Text>
    </Touchable>
  );
}

type RowDetails = Pick<ListRowProps, 'subtitle' | 'icon' | 'leading' | 'disabled'>;

export function CheckboxRow({ label, value, onChange, ...details }: CheckboxProps & RowDetails) {
  return (
    <ListRow
      {...details}
      title={label}
      role="checkbox"
      aria-checked={value}
      accessory={<CheckMark isChecked={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

interface RadioRowProps extends RowDetails {
  label: string;
  selected: boolean;
  onPress(): void;
}

export function RadioRow({ label, selected, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      {...rowProps}
      title={label}
      role="radio"
      aria-checked={selected}
      accessory={<CheckMark isChecked={selected} isRound />}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: 6,
  },
  round: { borderRadius: radius.round },
  checked: { backgroundColor: colors.text, borderColor: colors.text },
}));
