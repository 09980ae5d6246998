import type { MeanPrice } from '@home-energy/core/api/diagnosis';
import { listTariffVersions } from '@home-energy/core/api/tariffs';
import type { Recommendation, Work } from '@home-energy/core/rules/diagnosis/works';
import type { LucideIcon } from 'lucide-react-native';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHomeQuery } from '../../data/index.ts';
import {
  Badge,
  Banner,
  IconDisc,
  List,
  ListRow,
  Row,
  Section,
  spacing,
  useFormat,
} from '../../ui/index.ts';
import { MissingTariffBanner } from '../tariffs/missing-tariff-banner.tsx';

const WORK_ICONS: Record<Work, LucideIcon> = {
  thermostat: Thermometer,
  'water-heater': Droplets,
  roof: House,
  floor: Layers,
  walls: BrickWall,
  glazing: Grid2x2,
  'heat-pump': Fan,
};

/** More than two significant digits would overstate the precision. */
function roundEstimate(value: number): number {
  return Number(value.toPrecision(2));
}

interface WorkRowProps {
  recommendation: Recommendation;
  meanPrice: MeanPrice | null;
}

function WorkRow({ recommendation, meanPrice }: WorkRowProps) {
  const { t } = useTranslation();
  const { formatEnergy, formatMoney, formatPercent } = useFormat();
  const { work, costBand, savingPct, savingBasis, savingKwhPerYear } = recommendation;

  /** The tariff prices only electricity, so a saving of fuel stays in kWh. */
  const formatSaving = (kwh: number) =>
    meanPrice && savingBasis === 'electricity'
      ? formatMoney(roundEstimate(kwh * meanPrice.pricePerKwh), meanPrice.currency, 0)
      : formatEnergy(roundEstimate(kwh) * 1000);

  return (
    <View role="listitem">
      <ListRow
        leading={<IconDisc icon={WORK_ICONS[work]} />}
        title={t(`diagnosis.works.names.${work}`)}
        subtitle={t(`diagnosis.works.saves.${savingBasis}`, { percent: formatPercent(savingPct) })}
      >
        <Row wrap gap="xs" style={{ marginTop: spacing.sm }}>
          {savingKwhPerYear !== null && (
            <Badge
              tone="success"
              label={t('diagnosis.works.perYear', { amount: formatSaving(savingKwhPerYear) })}
            />
          )}
          <Badge label={t(`diagnosis.works.costBands.${costBand}`)} />
        </Row>
      </ListRow>
    </View>
  );
}

interface WorksSectionProps {
  recommendations: Recommendation[];
  meanPrice: MeanPrice | null;
}

export function WorksSection({ recommendations, meanPrice }: WorksSectionProps) {
  const { t } = useTranslation();
  const isTariffMissing = useHomeQuery(listTariffVersions).data?.versions.length === 0;
  if (recommendations.length === 0) {
    return (
      <Banner
        tone="success"
        title={t('diagnosis.works.noneTitle')}
        message={t('diagnosis.works.noneMessage')}
      />
    );
  }
  return (
    <Section title={t('diagnosis.works.title')} footer={t('diagnosis.works.footer')}>
      <List>
        <View role="list" aria-label={t('diagnosis.works.title')}>
          {recommendations.map((recommendation) => (
            <WorkRow
              key={recommendation.work}
              recommendation={recommendation}
              meanPrice={meanPrice}
            />
          ))}
        </View>
      </List>
      {isTariffMissing && <MissingTariffBanner message={t('diagnosis.works.noTariff')} />}
    </Section>
  );
}
