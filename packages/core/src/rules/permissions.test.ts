import { expect, test } from 'vitest';
import { hasPermission, PERMISSIONS, type HomeAccess, type Permission } from './permissions.ts';

const ALL_PERMISSIONS = Object.keys(PERMISSIONS) as Permission[];

function listPermissions(access: HomeAccess) {
  return ALL_PERMISSIONS.filter((permission) => hasPermission(access, permission));
}

test('an owner may do everything but leave, whatever energyAccess says', () => {
  expect(listPermissions({ role: 'owner', energyAccess: false })).toEqual(
    ALL_PERMISSIONS.filter((permission) => permission !== 'home.leave'),
  );
});

test('a member controls devices and launches scenarios', () => {
  expect(listPermissions({ role: 'member', energyAccess: false })).toEqual([
    'home.view',
    'home.leave',
    'devices.control',
    'favourites.edit',
    'scenarios.launch',
    'activity.view-automatic',
  ]);
});

test('an installer controls and manages devices', () => {
  expect(listPermissions({ role: 'installer', energyAccess: false })).toEqual([
    'home.view',
    'home.leave',
    'devices.control',
    'devices.manage',
  ]);
});

test.each(['member', 'installer'] as const)('energyAccess only lets a %s view energy', (role) => {
  expect(listPermissions({ role, energyAccess: true })).toEqual([
    ...listPermissions({ role, energyAccess: false }),
    'energy.view',
  ]);
});
