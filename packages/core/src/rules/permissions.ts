export const ROLES = ['owner', 'member', 'installer'] as const;
export type Role = (typeof ROLES)[number];

export interface HomeAccess {
  role: Role;
  energyAccess: boolean;
}

type Grant = boolean | 'with-energy-access';

/** Who may do what in a home. The server enforces it and the screens follow it. */
export const PERMISSIONS = {
  'home.view': { owner: true, member: true, installer: true },
  'home.edit': { owner: true, member: false, installer: false },
  'home.leave': { owner: false, member: true, installer: true },
  /** Users, the installer, transfer, reset and deletion. */
  'home.administer': { owner: true, member: false, installer: false },
  'devices.control': { owner: true, member: true, installer: true },
  /** Pairing, editing, deleting and the device tools. */
  'devices.manage': { owner: true, member: false, installer: true },
  'favourites.edit': { owner: true, member: true, installer: false },
  'scenarios.launch': { owner: true, member: true, installer: false },
  /** Scenarios, automations and the calendar. */
  'rules.edit': { owner: true, member: false, installer: false },
  'activity.view-automatic': { owner: true, member: true, installer: false },
  'activity.view-all': { owner: true, member: false, installer: false },
  'energy.view': { owner: true, member: 'with-energy-access', installer: 'with-energy-access' },
  /** Tariffs, corrections, imports, the diagnosis and flexible loads. */
  'energy.manage': { owner: true, member: false, installer: false },
} as const satisfies Record<string, Record<Role, Grant>>;

export type Permission = keyof typeof PERMISSIONS;

export const DEFAULT_ENERGY_ACCESS: Record<Role, boolean> = {
  owner: true,
  member: true,
  installer: false,
};

export function hasPermission(access: HomeAccess, permission: Permission): boolean {
  const grant: Grant = PERMISSIONS[permission][access.role];
  return grant === 'with-energy-access' ? access.energyAccess : grant;
}
