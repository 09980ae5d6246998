import Leaf from 'lucide-react-native/icons/leaf';
import { useTranslation } from 'react-i18next';
import { useHome, useNowMs } from '../../data/index.ts';
import { Badge, Card, Column, Figure, Row, Text, useFormat, type Tone } from '../../ui/index.ts';
import { findCarbonIntensity, getCarbonLevel, type CarbonLevel } from './carbon-intensity.ts';

const LEVEL_TONES: Record<CarbonLevel, Tone> = {
  low: 'success',
  medium: 'warning',
  high: 'danger',
};

export function CarbonCard() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const intensity = findCarbonIntensity(useHome(), useNowMs());
  if (intensity === undefined) return null;

  const level = getCarbonLevel(intensity);
  return (
    <Card role="group" aria-label={t('carbon.title')}>
      <Row justify="space-between">
        <Column gap="xs" flex>
          <Text variant="caption" color="secondary">
            {t('carbon.typical')}
          </Text>
          <Figure value={formatNumber(intensity)} unit="gCO₂eq/kWh" />
        </Column>
        <Badge icon={Leaf} label={t(`carbon.levels.${level}`)} tone={LEVEL_TONES[level]} />
      </Row>
    </Card>
  );
}
