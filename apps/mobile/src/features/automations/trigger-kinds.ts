import type { Trigger } from '@home-energy/core/model/automation';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Radar from 'lucide-react-native/icons/radar';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import Zap from 'lucide-react-native/icons/zap';

/** The trigger types as users see them: a threshold on solar power is a kind of its own. */
export const TRIGGER_KINDS = ['time', 'sun', 'device', 'power', 'solar'] as const;
export type TriggerKind = (typeof TRIGGER_KINDS)[number];

export const TRIGGER_ICONS: Record<TriggerKind, LucideIcon> = {
  time: Clock,
  sun: Sunset,
  device: Radar,
  power: Zap,
  solar: Sun,
};

export function getTriggerKind(trigger: Trigger): TriggerKind {
  if (trigger.type !== 'power') return trigger.type;
  return trigger.quantity === 'production' || trigger.quantity === 'surplus' ? 'solar' : 'power';
}
