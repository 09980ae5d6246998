import type { Trigger } from '@home-energy/core/model/automation';
import type { PhraseContext } from '../../automate/parts/phrase-context.ts';
import { deviceTrigger } from './device-trigger.tsx';
import { isSolarTrigger, powerTrigger, solarTrigger } from './power-trigger.tsx';
import { sunTrigger } from './sun-trigger.tsx';
import { timeTrigger } from './time-trigger.tsx';
import type { TriggerDefinition } from './trigger-definition.ts';

type TriggerKind = Trigger['type'] | 'solar';

/** In the order of the editor's chips. */
export const TRIGGER_DEFINITIONS: Record<TriggerKind, TriggerDefinition> = {
  time: timeTrigger,
  sun: sunTrigger,
  device: deviceTrigger,
  power: powerTrigger,
  solar: solarTrigger,
};

export const TRIGGER_KINDS = Object.keys(TRIGGER_DEFINITIONS) as TriggerKind[];

export function getTriggerKind(trigger: Trigger): TriggerKind {
  return isSolarTrigger(trigger) ? 'solar' : trigger.type;
}

export function describeTrigger(trigger: Trigger, context: PhraseContext): string {
  return TRIGGER_DEFINITIONS[getTriggerKind(trigger)].describeTrigger(trigger, context);
}
