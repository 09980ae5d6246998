import { usePreference } from '../../data/index.ts';

/** Whether this phone raises system notifications, provided that the system allows them. */
export function useNotificationPreference() {
  return usePreference('systemNotifications', true);
}
