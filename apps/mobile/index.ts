import './src/platform/polyfills.ts';
import { open } from '@op-engineering/op-sqlite';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { createApp } from './src/app/create-app.tsx';
import { DateTimeInput } from './src/platform/date-time-input.tsx';
import { files } from './src/platform/files.ts';
import { playHaptic } from './src/platform/haptics.ts';
import { getCoordinates } from './src/platform/location.ts';
import { createSystemNotifications } from './src/platform/notifications.ts';
import { secureStore } from './src/platform/secure-store.ts';
import { createSqlCacheStore } from './src/platform/sql-cache-store.ts';

const serverSetting = process.env.EXPO_PUBLIC_SERVER_URL;
const serverUrl = serverSetting ? new URL(serverSetting).origin : '';

registerRootComponent(
  createApp({
    defaultServerUrl: serverUrl,
    allowsCleartext: __DEV__,
    tokenDelivery: 'body',
    linkPrefixes: serverUrl ? [createURL(''), serverUrl] : [createURL('')],
    secureStore,
    cacheStore: createSqlCacheStore(open({ name: 'cache.sqlite' })),
    notifications: createSystemNotifications(),
    files,
    DateTimeInput,
    createUuid: randomUUID,
    playHaptic,
    getCoordinates,
    getSystemLocale: () => ({
      languageTags: getLocales().map((locale) => locale.languageTag),
      timezone: getCalendars()[0].timeZone ?? 'UTC',
    }),
  }),
);
