import type { Condition, Trigger } from '../../model/automation.ts';
import type { RunSource } from '../../model/run.ts';
import { hasPermission, type HomeAccess } from '../permissions.ts';

// The thresholds of a power rule, and the times at which it fires, are energy data.

interface AutomationClauses {
  trigger: Trigger;
  conditions: readonly Condition[];
}

export function readsPower({ trigger, conditions }: AutomationClauses): boolean {
  return [trigger, ...conditions].some(({ type }) => type === 'power');
}

export function revealsPower(source: RunSource): boolean {
  return source.type === 'automation' && source.revealsPower === true;
}

export function canViewAutomation(access: HomeAccess, automation: AutomationClauses): boolean {
  return !readsPower(automation) || hasPermission(access, 'energy.view');
}

export function canViewRun(access: HomeAccess, { source }: { source: RunSource }): boolean {
  return !revealsPower(source) || hasPermission(access, 'energy.view');
}
