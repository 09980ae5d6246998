import type { AutomationDraft } from '@home-energy/core/api/automations';
import { SECOND_MS } from '@home-energy/core/durations';
import type { Action } from '@home-energy/core/model/action';
import type { PhraseContext } from '../../automate/parts/phrase-context.ts';

interface ActionGroup {
  action: Action;
  deviceIds: string[];
}

function canJoinGroup(
  { command, value = null, delaySec }: Action,
  { action }: ActionGroup,
): boolean {
  return delaySec === 0 && command === action.command && value === (action.value ?? null);
}

/** Groups the neighbours that send the same command at the same time. */
function groupActions(actions: readonly Action[]): ActionGroup[] {
  const groups: ActionGroup[] = [];
  for (const action of actions) {
    const lastGroup = groups.at(-1);
    if (lastGroup && canJoinGroup(action, lastGroup)) lastGroup.deviceIds.push(action.deviceId);
    else groups.push({ action, deviceIds: [action.deviceId] });
  }
  return groups;
}

function describeValue(
  { command, value }: Action,
  followsCalendar: boolean,
  { t, format }: PhraseContext,
) {
  if (typeof value !== 'number') return undefined;
  if (command !== 'set-setpoint') return format.formatPercent(value);
  const temperature = format.formatTemperature(value);
  return followsCalendar ? t('sentence.calendarSetpoint', { fallback: temperature }) : temperature;
}

/** The words that follow "then". */
export function describeActions(
  { actions, followsCalendar }: Pick<AutomationDraft, 'actions' | 'followsCalendar'>,
  context: PhraseContext,
): string {
  const { t, format, getDeviceName } = context;
  const phrases = groupActions(actions).flatMap(({ action, deviceIds }) => {
    const names = deviceIds.map((id) => t('sentence.name', { name: getDeviceName(id) }));
    const phrase = t(`sentence.commands.${action.command}`, {
      devices: format.formatList(names),
      value: describeValue(action, followsCalendar, context),
    });
    const duration = format.formatDuration(action.delaySec * SECOND_MS);
    return action.delaySec > 0 ? [t('sentence.wait', { duration }), phrase] : [phrase];
  });
  return format.formatList(phrases);
}
