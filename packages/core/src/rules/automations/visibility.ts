import type { RunSource } from '../../model/run.ts';
import { hasPermission, type HomeAccess } from '../permissions.ts';
import { readsPower, type AutomationClauses } from './trigger-types.ts';

// The thresholds of a power rule, and the times at which it fires, are energy data.

export function revealsPower(source: RunSource): boolean {
  return source.type === 'automation' && source.revealsPower === true;
}

export function canViewAutomation(access: HomeAccess, automation: AutomationClauses): boolean {
  return !readsPower(automation) || hasPermission(access, 'energy.view');
}

export function canViewRun(access: HomeAccess, { source }: { source: RunSource }): boolean {
  return !revealsPower(source) || hasPermission(access, 'energy.view');
}
