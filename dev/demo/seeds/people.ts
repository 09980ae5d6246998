import { DEFAULT_ENERGY_ACCESS } from '@home-energy/core/rules/permissions';
import type { DevHome } from '../../dev-home.ts';
import { ensureDemoUser } from '../../dev-users.ts';

export async function seedPeople(home: DevHome): Promise<void> {
  for (const role of ['member', 'installer'] as const) {
    const { id: userId, createdAt } = await ensureDemoUser(home, role);
    const energyAccess = DEFAULT_ENERGY_ACCESS[role];
    await home.app.runtime.db
      .insertInto('memberships')
      .values({ ...home.params, userId, role, energyAccess, state: 'active', createdAt })
      .execute();
  }
}
