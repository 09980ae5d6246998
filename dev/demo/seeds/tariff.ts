import { createTariffVersion } from '@home-energy/core/api/tariffs';
import type { DevHome } from '../../dev-home.ts';

export const OFF_PEAK_TARIFF = {
  kind: 'simple',
  currency: 'EUR',
  pricePerKwh: 0.2,
  offPeakPrice: 0.15,
  offPeakStart: '22:00',
  offPeakEnd: '06:00',
} as const;

export async function seedTariff({ call, params }: DevHome): Promise<void> {
  const tariff = { ...OFF_PEAK_TARIFF, standingChargePerDay: 0.6, exportPrice: 0.04 };
  await call(createTariffVersion, { params, body: { validFrom: '2025-08-01', tariff } });
}
