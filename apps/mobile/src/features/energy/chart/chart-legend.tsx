import { useTranslation } from 'react-i18next';
import { Row, spacing } from '../../../ui/index.ts';
import type { ChartBar, PlotGeometry } from './chart-bar.ts';
import { BackgroundLayer, LineLayer } from './chart-layers.tsx';
import { LegendItem } from './legend-item.tsx';

const SAMPLE_PLOT: PlotGeometry = {
  width: 14,
  height: 14,
  slotWidth: 14,
  zeroY: 14,
  pointsPerUnit: 14,
};
const EMPTY_BAR: ChartBar = { segments: [], axisLabel: undefined, isGap: false };

function LayerItem({ label, sample }: { label: string; sample: Partial<ChartBar> }) {
  const Layer = sample.linePct === undefined ? BackgroundLayer : LineLayer;
  return (
    <LegendItem label={label}>
      <Layer bars={[{ ...EMPTY_BAR, ...sample }]} plot={SAMPLE_PLOT} />
    </LegendItem>
  );
}

/** Names whatever `bars` draw besides their segments. */
export function ChartLegend({ bars, comparedLabel }: { bars: ChartBar[]; comparedLabel?: string }) {
  const { t } = useTranslation();
  const items = [
    bars.some((bar) => bar.offPeakShare) && {
      label: t('tariffs.bands.off-peak'),
      sample: { offPeakShare: 1 },
    },
    bars.some((bar) => bar.isGap) && { label: t('energy.noReading'), sample: { isGap: true } },
    bars.some((bar) => bar.linePct !== undefined) && {
      label: t('energy.selfConsumption'),
      sample: { linePct: 50 },
    },
    comparedLabel !== undefined && { label: comparedLabel, sample: { comparedValue: 1 } },
  ].filter((item) => item !== false);
  if (items.length === 0) return null;

  return (
    <Row wrap gap="lg" style={{ rowGap: spacing.xs }}>
      {items.map((item) => (
        <LayerItem key={item.label} {...item} />
      ))}
    </Row>
  );
}
