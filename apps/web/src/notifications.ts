import type { SystemNotifications } from '@home-energy/mobile/services';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;

// Safari on iOS has no Notification API outside an installed web app.
const IS_SUPPORTED = 'Notification' in window;

export const notifications: SystemNotifications = {
  getPermission: () =>
    Promise.resolve(IS_SUPPORTED ? PERMISSIONS[Notification.permission] : 'denied'),
  requestPermission: async () =>
    IS_SUPPORTED ? PERMISSIONS[await Notification.requestPermission()] : 'denied',
  async show({ id, title, body }) {
    // Mobile browsers show notifications only through a service worker.
    const registration = await navigator.serviceWorker.getRegistration();
    if (registration?.active) await registration.showNotification(title, { body, tag: id });
    else new Notification(title, { body, tag: id });
  },
};
