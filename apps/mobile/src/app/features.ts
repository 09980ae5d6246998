export { accountsFeature } from '../features/accounts/feature.ts';
export { dashboardFeature } from '../features/dashboard/feature.ts';
export { homesFeature } from '../features/homes/feature.ts';
export { roomsFeature } from '../features/rooms/feature.ts';
export { settingsFeature } from '../features/settings/feature.ts';
