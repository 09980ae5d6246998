import { createApp } from '@home-energy/mobile/create-app';
import { registerRootComponent } from 'expo';
import { DateTimeInput } from './src/date-time-input.tsx';
import { files } from './src/files.ts';
import { createIndexedDbCacheStore } from './src/indexed-db-cache-store.ts';
import { localStore } from './src/local-store.ts';
import { getCoordinates } from './src/location.ts';
import { notifications } from './src/notifications.ts';

function onNetworkChange(listener: () => void): () => void {
  const subscription = new AbortController();
  window.addEventListener('online', listener, { signal: subscription.signal });
  window.addEventListener('offline', listener, { signal: subscription.signal });
  return () => subscription.abort();
}

// The development server's CORS rule and session cookie both name localhost.
if (__DEV__ && window.location.hostname === '127.0.0.1') window.location.hostname = 'localhost';

registerRootComponent(
  createApp({
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin,
    allowsCleartext: __DEV__,
    openServerPage: (serverUrl) => window.location.assign(serverUrl),
    tokenDelivery: 'cookie',
    linkPrefixes: [window.location.origin],
    secureStore: localStore,
    cacheStore: createIndexedDbCacheStore('responses-v1'),
    notifications,
    files,
    DateTimeInput,
    createUuid: () => crypto.randomUUID(),
    playHaptic: () => undefined,
    getCoordinates,
    getSystemLocale: () => ({
      languageTags: navigator.languages,
      timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
    setDocumentLanguage: (language) => document.documentElement.setAttribute('lang', language),
    onNetworkChange,
  }),
);

// The export generates the service worker, so the development server has none.
if (!__DEV__ && 'serviceWorker' in navigator) {
  void navigator.serviceWorker.register('/service-worker.js');
}
