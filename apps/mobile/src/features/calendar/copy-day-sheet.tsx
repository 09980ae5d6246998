import { copyCalendarDay, dayCopySchema } from '@home-energy/core/api/calendar';
import { useTranslation } from 'react-i18next';
import { useHomeMutation } from '../../data/index.ts';
import { Banner, FormSheet, SubmitButton, useFormat, WeekdaysField } from '../../ui/index.ts';

export function CopyDaySheet({ fromDay, onClose }: { fromDay: number; onClose(): void }) {
  const { t } = useTranslation();
  const day = useFormat().formatWeekday(fromDay);
  const copyMutation = useHomeMutation(copyCalendarDay);
  return (
    <FormSheet
      title={t('calendar.copy.title', { day })}
      schema={dayCopySchema}
      initialValues={{ fromDay, toDays: [] }}
      onSubmit={(body) => copyMutation.mutateAsync({ body })}
      onClose={onClose}
    >
      <WeekdaysField name="toDays" label={t('calendar.copy.toDays')} />
      <Banner message={t('calendar.copy.warning', { day })} />
      <SubmitButton label={t('calendar.copy.confirm')} />
    </FormSheet>
  );
}
