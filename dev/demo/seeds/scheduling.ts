import { getUsageProfile, saveFlexibleLoad, setSupplyLimit } from '@home-energy/core/api/planner';
import { createComparedTariff } from '@home-energy/core/api/savings';
import { buildPreset } from '@home-energy/core/rules/planner/presets';
import type { DevHome } from '../../dev-home.ts';

const PLUG_WIRING = { hasContactor: false, ratingW: 3680, isRatingConfirmed: true };

const FLAT_TARIFF = {
  kind: 'simple',
  currency: 'EUR',
  pricePerKwh: 0.18,
  standingChargePerDay: 0.55,
  exportPrice: 0.04,
} as const;

/** The water heater is left for the user to set up. */
export async function seedScheduling({ call, params, getDeviceId }: DevHome): Promise<void> {
  const loadParams = { ...params, deviceId: getDeviceId('Dishwasher') };
  const { profile } = await call(getUsageProfile, { params: loadParams });
  const definition = { ...buildPreset('dishwasher', profile), ...PLUG_WIRING, cycleMinutes: 75 };
  await call(saveFlexibleLoad, { params: loadParams, body: definition });
  await call(setSupplyLimit, { params, body: { supplyLimitW: 9000 } });
  await call(createComparedTariff, { params, body: { name: 'Flat rate', tariff: FLAT_TARIFF } });
}
