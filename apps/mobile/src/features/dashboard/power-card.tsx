import type { LivePower } from '@home-energy/core/api/live';
import { MINUTE_MS } from '@home-energy/core/durations';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useClock, useIsOnline, useLivePower, usePreference } from '../../data/index.ts';
import {
  Badge,
  Card,
  Column,
  Figure,
  Icon,
  Row,
  spacing,
  Text,
  Touchable,
  useFormat,
} from '../../ui/index.ts';
import { PowerBar } from './power-bar.tsx';
import { PowerDetails } from './power-details.tsx';
import { computePowerFlows, type PowerFlows } from './power-flows.ts';

const MAX_FRESH_AGE_MS = MINUTE_MS;
const NO_FLOWS: PowerFlows = { solarUsedW: 0, importW: 0, exportW: 0 };

interface PowerCardProps {
  lacksMeter: boolean;
}

function Headline({ loadW }: { loadW: number | null }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Column gap="none" flex>
      <Text variant="caption" color="secondary">
        {t('dashboard.power.title')}
      </Text>
      <Figure variant="hero" value={loadW === null ? '–' : formatNumber(loadW)} unit="W" />
    </Column>
  );
}

function StaleBadge({ measuredAt }: { measuredAt: string }) {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const age = useClock((nowMs) => {
    const ageMs = nowMs - Date.parse(measuredAt);
    return ageMs > MAX_FRESH_AGE_MS ? formatAge(ageMs) : undefined;
  });
  if (age === undefined) return null;
  return <Badge tone="warning" icon={Clock} label={t('dashboard.power.measured', { age })} />;
}

function SolarSummary({ solarUsedW, importW, exportW }: PowerFlows) {
  const { t } = useTranslation();
  const { formatPercent, formatPower } = useFormat();
  if (solarUsedW === 0) return null;

  const solarShare = formatPercent((100 * solarUsedW) / (solarUsedW + importW));
  return (
    <Text variant="label" tabular>
      {exportW > 0
        ? t('dashboard.power.surplus', { power: formatPower(exportW) })
        : t('dashboard.power.solarShare', { percent: solarShare })}
    </Text>
  );
}

function MissingReport({ lacksMeter }: PowerCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const meteredHomeKey = isOnline ? 'dashboard.power.waiting' : 'dashboard.power.unavailable';
  return (
    <>
      <Row>
        <Headline loadW={isOnline ? 0 : null} />
      </Row>
      <PowerBar {...NO_FLOWS} />
      <Text variant="caption" color="secondary">
        {t(lacksMeter ? 'dashboard.power.noMeter' : meteredHomeKey)}
      </Text>
    </>
  );
}

function Report({ power }: { power: LivePower }) {
  const { t } = useTranslation();
  const [showsDetails, setShowsDetails] = usePreference('dashboard.showsPowerDetails');
  const flows = computePowerFlows(power);
  return (
    <>
      <Touchable
        aria-expanded={showsDetails}
        onPress={() => setShowsDetails(!showsDetails)}
        style={{ gap: spacing.sm }}
      >
        <Row align="flex-start">
          <Headline loadW={power.loadW} />
          <Icon icon={showsDetails ? ChevronUp : ChevronDown} color="secondary" />
        </Row>
        {flows && <SolarSummary {...flows} />}
        <StaleBadge measuredAt={power.measuredAt} />
        <PowerBar {...(flows ?? NO_FLOWS)} />
      </Touchable>
      {showsDetails && <PowerDetails flows={flows} productionW={power.productionW} />}
      {power.isDeviceSum && (
        <Text variant="caption" color="secondary">
          {t('dashboard.power.deviceSum')}
        </Text>
      )}
    </>
  );
}

export function PowerCard(props: PowerCardProps) {
  const { t } = useTranslation();
  const power = useLivePower((report) => report);
  return (
    <Card role="group" aria-label={t('dashboard.power.title')}>
      {power ? <Report power={power} /> : <MissingReport {...props} />}
    </Card>
  );
}
