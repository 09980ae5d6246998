export { accounts } from '../features/accounts/locale.ts';
export { carbon } from '../features/carbon/locale.ts';
export { dashboard } from '../features/dashboard/locale.ts';
export { homes } from '../features/homes/locale.ts';
export { rooms } from '../features/rooms/locale.ts';
export { settings } from '../features/settings/locale.ts';
export { common } from './common.ts';
export { errors } from './errors.ts';
