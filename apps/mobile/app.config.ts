import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins.js';

/** Libraries request these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Sun times need only the approximate location.
  'android.permission.ACCESS_FINE_LOCATION',
  // Shared storage: the system's picker and share sheet need no permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Keychain entries behind biometrics.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Scheduled and remote notifications.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'com.google.android.c2dm.permission.RECEIVE',
  // Install attribution.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Badge counts in vendors' launchers.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function removeUnusedPermissions(config: ExpoConfig): ExpoConfig {
  const android = { ...config.android, blockedPermissions: UNUSED_ANDROID_PERMISSIONS };
  return withEntitlementsPlist({ ...config, android }, (entitlements) => {
    // expo-notifications adds the push entitlement, which local notifications do not need.
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

/** Makes the server's links open the app. Both platforms verify only an https server. */
function addServerLinks(config: ExpoConfig, { protocol, hostname }: URL): ExpoConfig {
  if (protocol !== 'https:') return config;
  const associatedDomains = [`applinks:${hostname}`, `webcredentials:${hostname}`];
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}

/** Extends `app.json`, which Expo passes as `config`. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  const baseConfig = removeUnusedPermissions(config as ExpoConfig);
  return serverUrl ? addServerLinks(baseConfig, new URL(serverUrl)) : baseConfig;
}
