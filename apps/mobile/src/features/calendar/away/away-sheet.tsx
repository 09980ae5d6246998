import { endAway, setAway } from '@home-energy/core/api/calendar';
import { MINUTE_MS } from '@home-energy/core/durations';
import { awayPeriodSchema, type AwayPeriod } from '@home-energy/core/model/schedule';
import {
  addDays,
  toLocalDateTime,
  toLocalTime,
  type LocalDateTime,
} from '@home-energy/core/rules/time';
import { useTranslation } from 'react-i18next';
import { useHome, useHomeMutation, useIsOnline, useNowMs } from '../../../data/index.ts';
import {
  Button,
  DateField,
  FieldPair,
  FormSheet,
  SelectField,
  SubmitButton,
  Text,
  TimeField,
  useFormat,
} from '../../../ui/index.ts';

const RESUME_OPTIONS_MIN = [0, 1, 2, 3, 6, 12, 24, 48].map((hours) => hours * 60);

function createDefaultPeriod(now: LocalDateTime): AwayPeriod {
  return {
    startDate: now.date,
    startTime: toLocalTime(now.minuteOfDay),
    returnDate: addDays(now.date, 2),
    returnTime: '18:00',
    resumeBeforeMin: 180,
  };
}

function DateTimeFields({ edge }: { edge: 'start' | 'return' }) {
  const { t } = useTranslation();
  return (
    <FieldPair>
      <DateField name={`${edge}Date`} label={t(`calendar.away.${edge}Date`)} />
      <TimeField name={`${edge}Time`} label={t(`calendar.away.${edge}Time`)} />
    </FieldPair>
  );
}

export function AwaySheet({ away, onClose }: { away: AwayPeriod | null; onClose(): void }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const now = toLocalDateTime(useNowMs(), useHome().timezone);
  const isOnline = useIsOnline();
  const setMutation = useHomeMutation(setAway);
  const endMutation = useHomeMutation(endAway);
  const resumeOptions = RESUME_OPTIONS_MIN.map((value) => ({
    value,
    label: t(value === 0 ? 'calendar.away.onReturn' : 'calendar.away.beforeReturn', {
      duration: formatDuration(value * MINUTE_MS),
    }),
  }));

  return (
    <FormSheet
      title={t('calendar.away.title')}
      schema={awayPeriodSchema}
      initialValues={away ?? createDefaultPeriod(now)}
      onSubmit={(body) => setMutation.mutateAsync({ body })}
      onClose={onClose}
      footer={<SubmitButton />}
    >
      <Text color="secondary">{t('calendar.away.summary')}</Text>
      <DateTimeFields edge="start" />
      <DateTimeFields edge="return" />
      <SelectField
        name="resumeBeforeMin"
        label={t('calendar.away.resume')}
        hint={t('calendar.away.resumeHint')}
        options={resumeOptions}
      />
      {away && (
        <Button
          variant="danger"
          label={t('calendar.away.cancel')}
          disabled={!isOnline}
          loading={endMutation.isPending}
          onPress={() => endMutation.mutate({}, { onSuccess: onClose })}
        />
      )}
    </FormSheet>
  );
}
