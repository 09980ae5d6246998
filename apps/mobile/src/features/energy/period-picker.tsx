import { MIN_ENERGY_DATE } from '@home-energy/core/api/energy';
import {
  PERIOD_UNITS,
  shiftPeriod,
  type Period,
  type PeriodUnit,
} from '@home-energy/core/rules/energy/periods';
import type { LocalDate } from '@home-energy/core/rules/time';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/index.ts';
import {
  Column,
  Icon,
  IconButton,
  Row,
  SegmentedControl,
  spacing,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { PeriodSheet } from './period-sheet.tsx';
import { usePeriodNames } from './use-period-names.ts';
import { useTodayReport } from './use-report.ts';

interface PeriodPickerProps {
  period: Period;
  onChangeUnit(unit: PeriodUnit): void;
  onChangeDate(date: LocalDate): void;
}

export function PeriodPicker({ period, onChangeUnit, onChangeDate }: PeriodPickerProps) {
  const { t } = useTranslation();
  const today = useToday();
  const name = usePeriodNames().formatPeriod(period);
  const firstDate = useTodayReport().data?.history?.firstDate ?? today;
  const [isChoosing, setIsChoosing] = useState(false);
  const previousDate = shiftPeriod(period, -1).startDate;
  const nextDate = shiftPeriod(period, 1).startDate;

  return (
    <Column gap="xs" style={{ marginBottom: -spacing.md }}>
      <SegmentedControl
        label={t('energy.periodLength')}
        options={PERIOD_UNITS.map((unit) => ({ value: unit, label: t(`energy.units.${unit}`) }))}
        value={period.unit}
        onChange={onChangeUnit}
      />
      <Row justify="space-between" gap="none">
        <IconButton
          icon={ChevronLeft}
          label={t(`energy.previous.${period.unit}`)}
          disabled={previousDate < MIN_ENERGY_DATE}
          onPress={() => onChangeDate(previousDate)}
        />
        <Touchable
          aria-label={`${name}, ${t(`energy.choose.${period.unit}`)}`}
          onPress={() => setIsChoosing(true)}
          style={{ flexShrink: 1 }}
        >
          <Row gap="xs">
            <Text variant="heading" aria-live="polite">
              {name}
            </Text>
            <Icon icon={ChevronDown} color="secondary" size={18} />
          </Row>
        </Touchable>
        <IconButton
          icon={ChevronRight}
          label={t(`energy.next.${period.unit}`)}
          disabled={nextDate > today}
          onPress={() => onChangeDate(nextDate)}
        />
      </Row>
      {isChoosing && (
        <PeriodSheet
          period={period}
          firstDate={firstDate < period.startDate ? firstDate : period.startDate}
          onSelect={(date) => {
            setIsChoosing(false);
            onChangeDate(date);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Column>
  );
}
