import { MAX_EXCEPTIONS } from '@home-energy/core/api/calendar';
import { addDays, type LocalDate } from '@home-energy/core/rules/time';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { AddRow, DateField, List, Section, useFormField } from '../../../ui/index.ts';
import { RemovableCard } from '../../automate/parts/removable-card.tsx';
import type { ExceptionFormValues } from './form-values.ts';

/** A new exception starts on `defaultDate`. */
export function ExceptionsSection({ defaultDate }: { defaultDate: LocalDate }) {
  const { t } = useTranslation();
  const { value: exceptions, setValue } = useFormField<ExceptionFormValues[]>('exceptions');
  const addException = (to: LocalDate | null) =>
    setValue([...exceptions, { from: defaultDate, to }]);

  return (
    <Section title={t('calendar.exceptions.title')}>
      {exceptions.map(({ to }, index) => {
        const kind = to === null ? 'date' : 'range';
        return (
          <RemovableCard
            key={index}
            title={t(`calendar.exceptions.${kind}.title`)}
            onRemove={() => setValue(exceptions.filter((_, otherIndex) => otherIndex !== index))}
          >
            <DateField
              name={`exceptions.${index}.from`}
              label={t(`calendar.exceptions.${kind}.from`)}
            />
            {kind === 'range' && (
              <DateField
                name={`exceptions.${index}.to`}
                label={t('calendar.exceptions.range.to')}
              />
            )}
          </RemovableCard>
        );
      })}
      {exceptions.length < MAX_EXCEPTIONS && (
        <List>
          <AddRow
            icon={CalendarX}
            title={t('calendar.exceptions.date.add')}
            onPress={() => addException(null)}
          />
          <AddRow
            icon={CalendarRange}
            title={t('calendar.exceptions.range.add')}
            onPress={() => addException(addDays(defaultDate, 6))}
          />
        </List>
      )}
    </Section>
  );
}
