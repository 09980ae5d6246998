import type { Permission } from '../rules/permissions.ts';

/**
 * A topic names data that changes together. When one changes, the app reads its queries again.
 * The permission decides who is told.
 */
export const TOPIC_PERMISSIONS = {
  account: 'home.view',
  homes: 'home.view',
  notices: 'home.view',
  news: 'home.view',
  people: 'home.view',
  rooms: 'home.view',
  hub: 'home.view',
  devices: 'home.view',
  jobs: 'devices.manage',
  activity: 'home.view',
  scenarios: 'scenarios.launch',
  automations: 'scenarios.launch',
  calendar: 'scenarios.launch',
  energy: 'energy.view',
  tariffs: 'energy.view',
  imports: 'energy.manage',
  diagnosis: 'energy.manage',
  planner: 'energy.view',
  savings: 'energy.view',
} as const satisfies Record<string, Permission>;

export type Topic = keyof typeof TOPIC_PERMISSIONS;
export const TOPICS = Object.keys(TOPIC_PERMISSIONS) as Topic[];
