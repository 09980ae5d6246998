import { View } from 'react-native';
import { useServices } from '../../data/runtime.ts';
import { Row } from '../layout.tsx';
import { toggleValue } from '../option.ts';
import { Text } from '../text.tsx';
import { createStyles, radius } from '../theme.ts';
import { Touchable } from '../touchable.tsx';
import { useFormat } from '../use-format.ts';
import { Field, useFormField, type FieldProps } from './field.tsx';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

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

/** The form's value is a sorted array, in which 1 is Monday. An absent value means every day. */
export function WeekdaysField(props: FieldProps) {
  const styles = useStyles();
  const { formatWeekday } = useFormat();
  const { value: days = WEEKDAYS, setValue } = useFormField<number[] | undefined>(props.name);
  return (
    <Field {...props}>
      <Row role="group" aria-label={props.label} gap="none">
        {WEEKDAYS.map((day) => {
          const isSelected = days.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={formatWeekday(day)}
              aria-checked={isSelected}
              onPress={() => setValue(toggleValue(days, day).sort())}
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
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { flex: 1, minWidth: 0, alignItems: 'center' },
  day: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
  selectedDay: { backgroundColor: colors.text },
}));
