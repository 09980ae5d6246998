import { COMPARISONS } from '@home-energy/core/model/automation';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../../ui/index.ts';

export function ComparisonField({ name }: { name: string }) {
  const { t } = useTranslation();
  const options = COMPARISONS.map((value) => ({
    value,
    label: t(`automations.comparisons.${value}`),
  }));
  return <SegmentedField name={name} label={t('automations.comparison')} options={options} />;
}
