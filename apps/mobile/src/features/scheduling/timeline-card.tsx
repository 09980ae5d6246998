import type { FlexibleLoad } from '@home-energy/core/api/planner';
import type { LoadPeriod, Timeline, TimelineSlot } from '@home-energy/core/rules/planner/timeline';
import { getOverlapMs, isInRange } from '@home-energy/core/rules/time-ranges';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNowMs } from '../../data/index.ts';
import { Card, Column, Row, Text, useFormat } from '../../ui/index.ts';
import { BarSelector } from '../energy/chart/bar-selector.tsx';
import { LegendItem } from '../energy/chart/legend-item.tsx';
import { Swatch } from '../energy/chart/swatch.tsx';
import { useTariffText } from '../tariffs/use-tariff-text.ts';
import { HourLabels, PricePlot, RunLane } from './timeline-plot.tsx';
import { usePlanText } from './use-plan-text.ts';

interface TimelineCardProps {
  timeline: Timeline;
  loads: FlexibleLoad[];
}

/** A run in any part of the slot explains it better than the wait around that run. */
function findSlotPeriod(periods: LoadPeriod[], slot: TimelineSlot): LoadPeriod | undefined {
  const overlapping = periods.filter((period) => getOverlapMs(period, slot) > 0);
  return overlapping.find(({ isOn }) => isOn) ?? overlapping[0];
}

/** What the timeline says of one slot, in words. */
function useSlotText({ timeline, loads }: TimelineCardProps) {
  const { t } = useTranslation();
  const { formatPower } = useFormat();
  const { formatPrice } = useTariffText();
  const { formatDay, formatRange, describePeriod } = usePlanText();
  const { currency, slots } = timeline;
  const hasSun = slots.some(({ expectedProducedW }) => expectedProducedW > 0);

  return function describeSlot(slot: TimelineSlot) {
    const price =
      slot.importPrice === null || currency === null
        ? t('scheduling.unknownPrice')
        : t('scheduling.price', { price: formatPrice(slot.importPrice, currency) });
    const sun = t('scheduling.expectedSun', { power: formatPower(slot.expectedProducedW) });
    const lanes = loads.map(({ deviceId, name, definition }) => {
      const periods = timeline.loads.find((load) => load.deviceId === deviceId)?.periods ?? [];
      const period = findSlotPeriod(periods, slot);
      const runs = periods.filter(({ isOn }) => isOn);
      const state = period ? describePeriod(period, definition.mode === 'suggestion') : '';
      return { name, runs, state };
    });
    const title = `${formatDay(slot.startMs)}, ${formatRange(slot)}`;
    return { title, price, sun: hasSun ? sun : undefined, lanes };
  };
}

/** The plan over prices and expected sun. Sliding across it gives each slot's reasons. */
export function TimelineCard(props: TimelineCardProps) {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const describeSlot = useSlotText(props);
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const { slots } = props.timeline;
  const [firstSlot] = slots;
  const lastSlot = slots.at(-1);
  if (!firstSlot || !lastSlot) return null;

  const currentSlot = slots.find((slot) => isInRange(slot, nowMs)) ?? firstSlot;
  const selectedSlot = slots[selectedIndex ?? -1] ?? currentSlot;
  const scale = { startMs: firstSlot.startMs, endMs: lastSlot.endMs, width };
  const { title, price, sun, lanes } = describeSlot(selectedSlot);
  const hasPlot = sun !== undefined || slots.some(({ importPrice }) => importPrice !== null);
  const sentences = [title, price, sun, ...lanes.map(({ name, state }) => `${name}, ${state}`)];

  return (
    <Card>
      <Column gap="xs">
        <Text variant="strong" tabular>
          {title}
        </Text>
        <Row wrap gap="lg" style={{ rowGap: 0 }}>
          <LegendItem label={price}>
            <Swatch color="grid" />
          </LegendItem>
          {sun !== undefined && (
            <LegendItem label={sun}>
              <Swatch color="solar" />
            </LegendItem>
          )}
        </Row>
      </Column>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Column aria-hidden gap="sm">
          <View>
            {hasPlot && <PricePlot slots={slots} scale={scale} selectedSlot={selectedSlot} />}
            <HourLabels slots={slots} scale={scale} />
          </View>
          {lanes.map(({ name, runs, state }) => (
            <Column key={name} gap="xs">
              <Row justify="space-between">
                <Text variant="label">{name}</Text>
                <Text variant="caption" color="secondary" align="right">
                  {state}
                </Text>
              </Row>
              <RunLane runs={runs} scale={scale} selectedSlot={selectedSlot} />
            </Column>
          ))}
        </Column>
        <BarSelector
          label={t('scheduling.timeline')}
          description={sentences.filter(Boolean).join('. ')}
          barCount={slots.length}
          slotWidth={width / slots.length}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </View>
      <Text variant="caption" color="secondary">
        {t('scheduling.timelineHint')}
      </Text>
    </Card>
  );
}
