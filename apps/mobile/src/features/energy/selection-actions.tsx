import type { EnergyBucket } from '@home-energy/core/api/energy';
import type { Period, PeriodUnit } from '@home-energy/core/rules/energy/periods';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs, usePermission } from '../../data/index.ts';
import { Button, IconButton, Row } from '../../ui/index.ts';
import { CorrectionSheet } from './correction-sheet.tsx';

interface SelectionActionsProps {
  unit: PeriodUnit;
  bucket: EnergyBucket;
  onOpenPeriod(period: Period): void;
  onClear(): void;
}

/** A selected month or day can be opened, and a selected hour corrected. */
export function SelectionActions({ unit, bucket, onOpenPeriod, onClear }: SelectionActionsProps) {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const canManage = usePermission('energy.manage');
  const [isCorrecting, setIsCorrecting] = useState(false);
  const bucketUnit = unit === 'year' ? 'month' : 'day';

  return (
    <Row gap="sm" justify="flex-end">
      {unit !== 'day' && bucket.startMs <= nowMs && (
        <Button
          variant="secondary"
          icon={ZoomIn}
          label={t(`energy.open.${bucketUnit}`)}
          onPress={() => onOpenPeriod({ unit: bucketUnit, startDate: bucket.date })}
          style={{ flex: 1 }}
        />
      )}
      {unit === 'day' && canManage && bucket.endMs <= nowMs && (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('energy.correction.title')}
          onPress={() => setIsCorrecting(true)}
          style={{ flex: 1 }}
        />
      )}
      <IconButton variant="secondary" icon={X} label={t('energy.showTotal')} onPress={onClear} />
      {isCorrecting && <CorrectionSheet hour={bucket} onClose={() => setIsCorrecting(false)} />}
    </Row>
  );
}
