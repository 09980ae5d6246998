import { resumeLoadPlan, runLoadNow, type FlexibleLoad } from '@home-energy/core/api/planner';
import { MINUTE_MS } from '@home-energy/core/durations';
import { findActiveOverride, isSwitchedByHub } from '@home-energy/core/rules/planner/plan-home';
import type { LoadPeriod, LoadTimeline } from '@home-energy/core/rules/planner/timeline';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useConnection, useHomeMutation, useNowMs, usePermission } from '../../data/index.ts';
import {
  Banner,
  Button,
  Card,
  Column,
  IconButton,
  IconDisc,
  Row,
  Text,
  useFormat,
} from '../../ui/index.ts';
import { ReceiptLine } from '../energy/receipt-line.tsx';
import { APPLIANCE_ICONS } from './appliance-icons.ts';
import { usePlanText } from './use-plan-text.ts';

function useStatusText(load: FlexibleLoad): string {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const override = findActiveOverride(load, useNowMs());
  const { status } = load;
  if (!isSwitchedByHub(load)) return t('scheduling.startedByYou');
  if (!status) return t('scheduling.waitingForHub');
  if (status.isOn === null) return t('scheduling.unreachable');

  const reason = t(`scheduling.statuses.${status.isIdle ? 'idle' : status.reason}`);
  const state = t(status.isOn ? 'scheduling.onBecause' : 'scheduling.offBecause', { reason });
  if (override?.reason !== status.reason) return state;
  return t('scheduling.stateUntil', { state, time: formatTime(override.endMs) });
}

function LoadHeader({ load }: { load: FlexibleLoad }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = usePermission('energy.manage');
  const { deviceId, name, definition, status } = load;
  return (
    <Row>
      <IconDisc
        icon={APPLIANCE_ICONS[definition.applianceType]}
        tint={status?.isOn ? 'on' : undefined}
      />
      <Column flex gap="none">
        <Text variant="strong">{name}</Text>
        <Text variant="caption" color="secondary">
          {useStatusText(load)}
        </Text>
      </Column>
      {canManage && (
        <IconButton
          icon={Pencil}
          label={t('scheduling.editLoad', { name })}
          onPress={() => navigation.navigate('LoadEditor', { deviceId })}
        />
      )}
    </Row>
  );
}

function OverrideButton({ load }: { load: FlexibleLoad }) {
  const { t } = useTranslation();
  const { canControl } = useConnection();
  const runMutation = useHomeMutation(runLoadNow);
  const resumeMutation = useHomeMutation(resumeLoadPlan);
  const isOverridden = findActiveOverride(load, useNowMs()) !== null;
  const { mutate, isPending } = isOverridden ? resumeMutation : runMutation;
  return (
    <Button
      variant="secondary"
      icon={isOverridden ? undefined : Play}
      label={t(isOverridden ? 'scheduling.resumePlan' : 'scheduling.runNow')}
      disabled={!canControl}
      loading={isPending}
      onPress={() => mutate({ params: { deviceId: load.deviceId } })}
    />
  );
}

function RunLine({ run, isSuggestion }: { run: LoadPeriod; isSuggestion: boolean }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { formatDay, formatRange } = usePlanText();
  const hasBegun = run.startMs < useNowMs() + MINUTE_MS;
  const suggestion = hasBegun
    ? t('scheduling.startNow')
    : t('scheduling.startAt', { time: formatTime(run.startMs) });
  return (
    <ReceiptLine
      label={formatDay(run.startMs)}
      detail={t(`scheduling.reasons.${run.reason}`)}
      value={isSuggestion ? suggestion : formatRange(run)}
    />
  );
}

interface LoadCardProps {
  load: FlexibleLoad;
  plan: LoadTimeline | undefined;
}

/** The next deadline that will be missed or, failing that, the last one that was. */
function ShortfallBanner({ load: { status }, plan }: LoadCardProps) {
  const { t } = useTranslation();
  const { formatDuration, formatEnergy, formatTime } = useFormat();
  if (plan?.shortfall && !status?.isIdle) {
    const { energyWh, deadlineMs } = plan.shortfall;
    const values = { energy: formatEnergy(energyWh), time: formatTime(deadlineMs) };
    return <Banner tone="warning" message={t('scheduling.shortfall', values)} />;
  }
  if (!status?.shortfall) return null;
  const { missingRunMs, deadlineMs } = status.shortfall;
  const values = { duration: formatDuration(missingRunMs), time: formatTime(deadlineMs) };
  return <Banner tone="warning" message={t('scheduling.missedDeadline', values)} />;
}

export function LoadCard({ load, plan }: LoadCardProps) {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const runs = plan?.periods.filter(({ isOn, endMs }) => isOn && endMs > nowMs);
  const isAway = plan?.periods.some(({ reason }) => reason === 'away');

  return (
    <Card role="group" aria-label={load.name}>
      <LoadHeader load={load} />
      <ShortfallBanner load={load} plan={plan} />
      {runs?.map((run) => (
        <RunLine key={run.startMs} run={run} isSuggestion={!isSwitchedByHub(load)} />
      ))}
      {runs?.length === 0 && (
        <Text color="secondary">{t(isAway ? 'scheduling.pausedByAway' : 'scheduling.noRuns')}</Text>
      )}
      {isSwitchedByHub(load) && <OverrideButton load={load} />}
    </Card>
  );
}
