export { accountsFeature } from '../features/accounts/feature.ts';
export { dashboardFeature } from '../features/dashboard/feature.ts';
export { diagnosisFeature } from '../features/diagnosis/feature.ts';
export { homesFeature } from '../features/homes/feature.ts';
export { importsFeature } from '../features/imports/feature.ts';
export { roomsFeature } from '../features/rooms/feature.ts';
export { settingsFeature } from '../features/settings/feature.ts';
