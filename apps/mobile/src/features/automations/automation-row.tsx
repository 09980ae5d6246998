import type { Automation } from '@home-energy/core/api/automations';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { usePermission } from '../../data/index.ts';
import { ListRow } from '../../ui/index.ts';
import { LastRunLine } from '../activity/run-status-line.tsx';
import { NextRunLine } from '../automate/parts/next-run-line.tsx';
import { RuleIcon } from '../automate/parts/rule-icon.tsx';
import { StatusLine } from '../automate/parts/status-line.tsx';
import { usePhraseContext } from '../automate/parts/use-phrase-context.ts';
import { EnableSwitch } from './enable-switch.tsx';
import {
  describeTrigger,
  getTriggerKind,
  TRIGGER_DEFINITIONS,
} from './triggers/trigger-definitions.ts';

function AutomationStatus({ automation }: { automation: Automation }) {
  const { t } = useTranslation();
  const { enabled, disabledReason, lastResult, lastRunAt, nextRun } = automation;
  if (disabledReason) {
    return (
      <StatusLine
        icon={CirclePause}
        tone="warning"
        text={t(`automate.disabledReasons.${disabledReason}`)}
      />
    );
  }
  if (!enabled) return <StatusLine icon={CirclePause} text={t('automations.turnedOff')} />;
  return (
    <>
      {lastResult && lastRunAt !== null && (
        <LastRunLine status={lastResult} startedAt={lastRunAt} />
      )}
      {nextRun && <NextRunLine nextRun={nextRun} />}
    </>
  );
}

export function AutomationRow({ automation }: { automation: Automation }) {
  const context = usePhraseContext();
  const navigation = useAppNavigation();
  const canEdit = usePermission('rules.edit');
  const { id: automationId, name, trigger } = automation;
  return (
    <ListRow
      leading={<RuleIcon icon={TRIGGER_DEFINITIONS[getTriggerKind(trigger)].icon} />}
      title={name}
      subtitle={context.t('activity.triggeredBy', { trigger: describeTrigger(trigger, context) })}
      trailing={canEdit && <EnableSwitch automation={automation} label={name} />}
      onPress={() => navigation.navigate('Automation', { automationId })}
    >
      <AutomationStatus automation={automation} />
    </ListRow>
  );
}
