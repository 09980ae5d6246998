import { createTariffVersion } from '@home-energy/core/api/tariffs';
import { generateHistory } from '../../../dev/demo/history.ts';
import { DEMO_LAYOUT } from '../../../dev/demo/layout.ts';
import { OFF_PEAK_TARIFF, toParisRange } from '../../support/energy-fixtures.ts';

/** The demo's equipment with four weeks of its history, at 08:00 on 12 January 2027. */
export async function startDemoSystem(startSystem) {
  const system = await startSystem({ ...DEMO_LAYOUT, startAt: '2027-01-12T08:00:00+01:00' });
  await system.hub.uploadHistory(generateHistory(toParisRange('2026-12-15', '2027-01-12 08:00')));
  const body = { validFrom: '2026-01-01', tariff: { ...OFF_PEAK_TARIFF, exportPrice: 0.04 } };
  await system.owner.call(createTariffVersion, { params: system.params, body });
  return system;
}
