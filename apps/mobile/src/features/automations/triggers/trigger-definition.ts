import type { Trigger } from '@home-energy/core/model/automation';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { PhraseContext } from '../../automate/parts/phrase-context.ts';

/** All that the app needs to offer, edit and describe one type of trigger. */
export interface TriggerDefinition<Value extends Trigger = Trigger> {
  labelKey: ParseKeys;
  icon: LucideIcon;
  defaultValue: Value;
  /** Edits the form's `trigger`. */
  Fields: ComponentType;
  /** The words that follow "When". */
  describeTrigger(trigger: Value, context: PhraseContext): string;
}

export type TriggerOfType<Type extends Trigger['type']> = Extract<Trigger, { type: Type }>;
