import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { Platform } from 'react-native';
import { useToday } from '../data/index.ts';
import { PickerButton, useFormat } from '../ui/index.ts';
import type { DateTimeInputProps } from './services.ts';

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const { locale, formatDate, formatLocalTime } = useFormat();
  const today = useToday();
  const isDate = mode === 'date';

  // The value is wall-clock time at the home. Picking in UTC keeps the phone's zone out of it.
  const timestamp = isDate ? `${value || today}T12:00:00Z` : `2000-01-01T${value || '12:00'}:00Z`;
  const pickerProps = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(timestamp),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(isDate ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16)),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        locale={locale}
        accessibilityLabel={label}
        style={{ alignSelf: 'flex-start' }}
      />
    );
  }

  function openPicker() {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    // The iOS picker cannot be empty, so it appears once it has a value.
    else pickerProps.onValueChange(undefined, pickerProps.value);
  }

  const formatValue = isDate ? formatDate : formatLocalTime;
  return (
    <PickerButton
      label={label}
      text={value ? formatValue(value) : undefined}
      icon={isDate ? Calendar : Clock}
      onPress={openPicker}
    />
  );
}
