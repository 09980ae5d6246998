import type { ApplianceType, LoadDefinition, UsageProfile } from '../../model/flexible-load.ts';

/** Everything but the wiring, which only the owner can state. */
type LoadPreset = Omit<LoadDefinition, 'hasContactor' | 'ratingW' | 'isRatingConfirmed'>;

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const DEFAULTS: Omit<LoadPreset, 'applianceType'> = {
  mode: 'interruptible',
  powerW: 1000,
  requiredKwh: 2,
  cycleMinutes: 120,
  window: { start: '07:00', end: '07:00', days: EVERY_DAY },
  usualStart: '19:00',
  priority: 'normal',
  minOnMinutes: 10,
  minOffMinutes: 5,
  restingState: 'on',
  runsWhileAway: false,
};

const PRESETS: Record<ApplianceType, Partial<LoadPreset>> = {
  'water-heater': { powerW: 2400, requiredKwh: 8, usualStart: '22:00', priority: 'high' },
  car: {
    powerW: 2300,
    requiredKwh: 12,
    window: { start: '19:00', end: '07:00', days: EVERY_DAY },
    minOnMinutes: 30,
    minOffMinutes: 10,
  },
  'pool-pump': {
    powerW: 750,
    requiredKwh: 4.5,
    usualStart: '10:00',
    priority: 'low',
    minOnMinutes: 30,
    minOffMinutes: 10,
    restingState: 'off',
    runsWhileAway: true,
  },
  dishwasher: {
    mode: 'suggestion',
    powerW: 2000,
    requiredKwh: 1,
    cycleMinutes: 180,
    usualStart: '20:00',
  },
  'washing-machine': {
    mode: 'suggestion',
    powerW: 2000,
    requiredKwh: 0.8,
    window: { start: '07:00', end: '22:00', days: EVERY_DAY },
    usualStart: '18:00',
  },
  other: { restingState: 'off' },
};

/** Typical values for the appliance, replaced by those of `profile` where it has them. */
export function buildPreset(
  applianceType: ApplianceType,
  profile: UsageProfile | null = null,
): LoadPreset {
  const preset = { ...DEFAULTS, ...PRESETS[applianceType], applianceType };
  if (!profile) return preset;
  const { requiredKwh, usualStart } = profile;
  // An hourly mean says nothing of a cycle's peak.
  const powerW = preset.mode === 'interruptible' ? profile.powerW : preset.powerW;
  return { ...preset, powerW, requiredKwh, usualStart };
}
