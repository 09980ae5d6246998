import {
  correctHour,
  deleteCorrection,
  MAX_CORRECTED_WH,
  type EnergyBucket,
} from '@home-energy/core/api/energy';
import { toTimestamp } from '@home-energy/core/rules/time';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useHomeMutation, useIsOnline } from '../../data/index.ts';
import { Button, FormSheet, NumberField, SubmitButton, Text, useFormat } from '../../ui/index.ts';
import { usePeriodNames } from './use-period-names.ts';

const WH_PER_KWH = 1000;

/** Typed in kWh, and sent in Wh. */
const typedEnergySchema = z
  .number()
  .min(0)
  .max(MAX_CORRECTED_WH / WH_PER_KWH)
  .transform((energyKwh) => Math.round(energyKwh * WH_PER_KWH));

const correctionFormSchema = z.object({ consumed: typedEnergySchema, produced: typedEnergySchema });

export function CorrectionSheet({ hour, onClose }: { hour: EnergyBucket; onClose(): void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatBucket } = usePeriodNames();
  const isOnline = useIsOnline();
  const correctMutation = useHomeMutation(correctHour);
  const deleteMutation = useHomeMutation(deleteCorrection);
  const { totals } = hour;
  const ts = toTimestamp(hour.startMs);

  return (
    <FormSheet
      title={t('energy.correction.title')}
      schema={correctionFormSchema}
      initialValues={{
        consumed: totals && totals.consumedWh / WH_PER_KWH,
        produced: (totals?.producedWh ?? 0) / WH_PER_KWH,
      }}
      onSubmit={({ consumed, produced }) =>
        correctMutation.mutateAsync({ body: { ts, consumedWh: consumed, producedWh: produced } })
      }
      onClose={onClose}
    >
      <Text color="secondary">
        {t('energy.correction.hint', {
          date: formatDate(hour.date),
          hour: formatBucket('day', hour),
        })}
      </Text>
      <NumberField name="consumed" label={t('energy.consumed')} unit="kWh" />
      <NumberField name="produced" label={t('energy.produced')} unit="kWh" />
      <SubmitButton />
      {totals?.bases.includes('correction') && (
        <Button
          variant="secondary"
          label={t('energy.correction.undo')}
          disabled={!isOnline}
          loading={deleteMutation.isPending}
          onPress={() => deleteMutation.mutate({ query: { ts } }, { onSuccess: onClose })}
        />
      )}
    </FormSheet>
  );
}
