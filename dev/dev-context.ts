import type { App } from '@home-energy/server/app';
import type { DevStore } from './dev-store.ts';

/** The running development server, as the stand-ins see it. */
export interface DevContext {
  app: App;
  serverUrl: string;
  store: DevStore;
}
