import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking } from 'react-native';
import type { NotificationPermission, SystemNotifications } from './services.ts';

const CHANNEL_ID = 'alerts';

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Android asks for permission only once a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('common.alerts'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createSystemNotifications(): SystemNotifications {
  // Without a handler, the system hides notifications while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },
    async show({ id, ...content }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content,
        trigger: { channelId: CHANNEL_ID },
      });
    },
    openSettings: () => void Linking.openSettings(),
    onPress(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
        listener(response.notification.request.identifier),
      );
      return () => subscription.remove();
    },
  };
}
