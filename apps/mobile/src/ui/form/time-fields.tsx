import { View } from 'react-native';
import { useServices } from '../../data/runtime.ts';
import { Row } from '../layout.tsx';
import { toggleValue } from '../option.ts';
import { Text } from '../text.tsx';
import { createStyles, radius, TARGET_SIZE } from '../theme.ts';
import { Touchable } from '../touchable.tsx';
import { useFormat } from '../use-format.ts';
import { Field, useFormField, type FieldProps } from './field.tsx';

/** Where seven targets do not fit on a line, the weekend wraps as one. */
const WEEKDAY_GROUPS = [
  [1, 2, 3, 4, 5],
  [6, 7],
];
const DISC_SIZE = 36;

function DateTimeField({ mode, ...fieldProps }: FieldProps & { mode: 'date' | 'time' }) {
  const { DateTimeInput } = useServices();
  const { value, setValue } = useFormField<string | null | undefined>(fieldProps.name);
  return (
    <Field {...fieldProps}>
      <DateTimeInput mode={mode} label={fieldProps.label} value={value ?? ''} onChange={setValue} />
    </Field>
  );
}

/** The form's value is `YYYY-MM-DD`, or an empty string. */
export function DateField(props: FieldProps) {
  return <DateTimeField {...props} mode="date" />;
}

/** The form's value is `HH:MM`, or an empty string. */
export function TimeField(props: FieldProps) {
  return <DateTimeField {...props} mode="time" />;
}

function DayToggle({
  day,
  isSelected,
  onPress,
}: {
  day: number;
  isSelected: boolean;
  onPress(): void;
}) {
  const styles = useStyles();
  const { formatWeekday } = useFormat();
  return (
    <Touchable
      role="checkbox"
      aria-label={formatWeekday(day)}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.day, isSelected && styles.selectedDay]}>
        <Text
          variant="strong"
          color={isSelected ? 'background' : 'secondary'}
          maxFontSizeMultiplier={1.4}
        >
          {formatWeekday(day, 'narrow')}
        </Text>
      </View>
    </Touchable>
  );
}

/** The form's value is a sorted array, in which 1 is Monday. An absent value means every day. */
export function WeekdaysField(props: FieldProps) {
  const styles = useStyles();
  const { value: days = WEEKDAY_GROUPS.flat(), setValue } = useFormField<number[] | undefined>(
    props.name,
  );
  return (
    <Field {...props}>
      <Row wrap role="group" aria-label={props.label} gap="none" style={styles.week}>
        {WEEKDAY_GROUPS.map((group) => (
          <Row key={group[0]} gap="none">
            {group.map((day) => (
              <DayToggle
                key={day}
                day={day}
                isSelected={days.includes(day)}
                onPress={() => setValue(toggleValue(days, day).sort())}
              />
            ))}
          </Row>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Aligns the discs, rather than their targets, with the other fields.
  week: { marginHorizontal: (DISC_SIZE - TARGET_SIZE) / 2 },
  target: { alignItems: 'center' },
  day: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
  selectedDay: { backgroundColor: colors.text },
}));
