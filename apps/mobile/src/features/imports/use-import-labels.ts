import type { ImportSummary } from '@home-energy/core/api/imports';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/index.ts';

export function useImportLabels({ provider, firstDate, lastDate }: ImportSummary) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dates = firstDate === lastDate ? [firstDate] : [firstDate, lastDate];
  return {
    source: provider ?? t('imports.plainTable'),
    period: dates.map((date) => formatDate(date)).join(' – '),
  };
}
