import { addDays, type LocalDate } from '@home-energy/core/rules/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data/index.ts';
import { IconButton, Row, Text, useFormat } from '../../../ui/index.ts';

interface WeekPickerProps {
  weekStart: LocalDate;
  onChange(weekStart: LocalDate): void;
}

/** Stops at the current week: what ran before it is in the activity log, not in today's routines. */
export function WeekPicker({ weekStart, onChange }: WeekPickerProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  return (
    <Row justify="space-between" gap="none">
      <IconButton
        icon={ChevronLeft}
        label={t('calendar.previousWeek')}
        disabled={weekStart <= today}
        onPress={() => onChange(addDays(weekStart, -7))}
      />
      <Text variant="strong" align="center" aria-live="polite">
        {`${formatDate(weekStart, 'dayMonth')} – ${formatDate(addDays(weekStart, 6), 'dayMonth')}`}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('calendar.nextWeek')}
        onPress={() => onChange(addDays(weekStart, 7))}
      />
    </Row>
  );
}
