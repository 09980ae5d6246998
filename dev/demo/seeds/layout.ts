import { updateHome } from '@home-energy/core/api/homes';
import type { DevHome } from '../../dev-home.ts';
import { applyHomeLayout } from '../../home-layout.ts';
import { DEMO_COORDINATES, DEMO_LAYOUT } from '../layout.ts';

export async function seedLayout({ call, params }: DevHome): Promise<void> {
  await call(updateHome, { params, body: { coordinates: DEMO_COORDINATES } });
  await applyHomeLayout(call, params.homeId, DEMO_LAYOUT);
}
