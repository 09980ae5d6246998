import { computeSum } from '@home-energy/core/numbers';
import type { MeterSample } from '../driver.ts';
import { findFeature, hasAccess, readNumber, type Feature, type Values } from './exposes.ts';

const POWER_UNITS = ['W', 'kW'];
const ENERGY_UNITS = ['Wh', 'kWh'];

const POWER_NAMES = ['power', 'total_active_power', 'total_power'];
const IN_COUNTER_NAMES = [
  'energy',
  'energy_consumed',
  'energy_all',
  'total_energy',
  'total_energy_consumption',
];
const OUT_COUNTER_NAMES = [
  'produced_energy',
  'energy_produced',
  'reverse_energy',
  'total_output_energy',
];
const CLAMP_SUFFIXES = ['a', 'b', 'c', 'l1', 'l2', 'l3'];
const LINKY_TIER_PROPERTY = /^current_tier\d+_summ_delivered$/;

type MeterValues = Pick<MeterSample, 'powerW' | 'inCounterWh' | 'outCounterWh'>;

/** One circuit that a unit measures. */
export interface MeterSource {
  endpoint?: string;
  isUtilityMeter: boolean;
  features: Feature[];
  readValues(values: Values): MeterValues;
}

/** In W, VA or Wh. */
function readQuantity(values: Values, feature: Feature | undefined): number | undefined {
  const value = readNumber(values, feature);
  if (value === undefined || !feature?.unit?.startsWith('k')) return value;
  // Rounding removes binary noise: 1.005 * 1000 is 1004.9999999999999.
  return Math.round(value * 1e6) / 1e3;
}

function sumQuantities(values: Values, features: Feature[]): number | undefined {
  const quantities = features.flatMap((feature) => readQuantity(values, feature) ?? []);
  return quantities.length > 0 ? computeSum(quantities) : undefined;
}

/** A Linky interface names its features by the meter's own labels, so they are found by property. */
function findLinkyMeter(features: Feature[]): MeterSource | undefined {
  const findByProperty = (name: string) => features.find(({ property }) => property === name);
  const totalCounter = findByProperty('current_summ_delivered');
  const tierCounters = features.filter(({ property }) => LINKY_TIER_PROPERTY.test(property));
  if (!totalCounter && tierCounters.length === 0) return undefined;

  const outCounter = findByProperty('current_summ_received');
  const injectedPower = findByProperty('injected_v_a');
  // `active_power` is a point of the load curve, so apparent power stands in for live power.
  const drawnPowers = ['total_active_power', 'total_apparent_power', 'apparent_power'].flatMap(
    (property) => findByProperty(property) ?? [],
  );

  function readPowerW(values: Values) {
    const candidatesW = drawnPowers.flatMap((feature) => readQuantity(values, feature) ?? []);
    if (candidatesW.length === 0) return undefined;
    // A value that does not apply to the meter's wiring reads 0.
    const drawnW = candidatesW.find((powerW) => powerW !== 0) ?? 0;
    return drawnW - (readQuantity(values, injectedPower) ?? 0);
  }

  const allFeatures = [totalCounter, ...tierCounters, outCounter, injectedPower, ...drawnPowers];
  return {
    isUtilityMeter: true,
    features: allFeatures.filter((feature) => feature !== undefined),
    readValues: (values) => ({
      powerW: readPowerW(values),
      // In historic mode, only the Base tariff has a total.
      inCounterWh: readQuantity(values, totalCounter) || sumQuantities(values, tierCounters),
      outCounterWh: readQuantity(values, outCounter),
    }),
  };
}

function findMeter(features: Feature[], endpoint?: string, suffix = ''): MeterSource | undefined {
  function findQuantity(units: string[], names: string[]) {
    const quantities = features.filter(
      ({ type, unit = '' }) => type === 'numeric' && units.includes(unit),
    );
    return findFeature(quantities, ...names.map((name) => name + suffix));
  }

  const inCounter = findQuantity(ENERGY_UNITS, IN_COUNTER_NAMES);
  const outCounter = findQuantity(ENERGY_UNITS, OUT_COUNTER_NAMES);
  const totalPower = findQuantity(POWER_UNITS, POWER_NAMES);
  if (!totalPower && !inCounter && !outCounter) return undefined;

  const powers = totalPower
    ? [totalPower]
    : CLAMP_SUFFIXES.flatMap((phase) => findQuantity(POWER_UNITS, [`power_${phase}`]) ?? []);
  // Tuya clamps report power without a sign, and its direction separately.
  const flow = findFeature(features, `energy_flow${suffix}`);

  return {
    endpoint,
    isUtilityMeter: false,
    features: [...powers, inCounter, outCounter, flow].filter((feature) => feature !== undefined),
    readValues(values) {
      const powerW = sumQuantities(values, powers);
      const isReversed = flow && values[flow.property] === 'producing';
      return {
        powerW: isReversed && powerW ? -Math.abs(powerW) : powerW,
        inCounterWh: readQuantity(values, inCounter),
        outCounterWh: readQuantity(values, outCounter),
      };
    },
  };
}

function hasCounter({ features }: MeterSource): boolean {
  return features.some(({ unit = '' }) => ENERGY_UNITS.includes(unit));
}

export function findMeterSources(allFeatures: Feature[]): MeterSource[] {
  const features = allFeatures.filter((feature) => hasAccess(feature, 'published'));
  const linkyMeter = findLinkyMeter(features);
  if (linkyMeter) return [linkyMeter];

  const endpoints = [...new Set(features.map(({ endpoint }) => endpoint))];
  const meters = endpoints.flatMap((endpoint) => {
    const ownFeatures = features.filter((feature) => feature.endpoint === endpoint);
    return findMeter(ownFeatures, endpoint) ?? [];
  });
  const clamps = CLAMP_SUFFIXES.flatMap((clamp) => findMeter(features, clamp, `_${clamp}`) ?? []);
  // With a total counter, the clamps are the phases of one circuit.
  return clamps.length === 0 || meters.some(hasCounter) ? meters : clamps;
}
