import { listNotices, type Notice } from '@home-energy/core/api/notices';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useApiQuery,
  useLiveMessage,
  useOptionalUser,
  usePreference,
  useServices,
} from '../../data/index.ts';
import { useFormat } from '../../ui/index.ts';
import { joinPhrases } from '../devices/index.ts';
import { describeNotice } from './describe-notice.ts';

/** Whether this phone raises system notifications, provided that the system allows them. */
export function useNotificationPreference() {
  return usePreference('systemNotifications', true);
}

/** Raises a system notification for each alert, and calls `onPress` when one is pressed. */
export function useSystemNotifications(onPress: (notice: Notice) => void): void {
  const { t } = useTranslation();
  const format = useFormat();
  const { notifications } = useServices();
  const [isEnabled] = useNotificationPreference();
  const notices = useApiQuery(listNotices, {}, { skip: !useOptionalUser() }).data;

  async function raiseNotification({ id, homeName, content }: Notice) {
    if (!isEnabled || (await notifications.getPermission()) !== 'granted') return;
    const { title, body } = describeNotice(content, t, format);
    await notifications.show({ id, title, body: joinPhrases([homeName, body]) });
  }
  useLiveMessage('alert', ({ notice }) => void raiseNotification(notice));

  const handlePress = useEffectEvent((noticeId: string) => {
    const notice = notices?.find(({ id }) => id === noticeId);
    if (notice) onPress(notice);
  });
  useEffect(() => notifications.onPress?.((noticeId) => handlePress(noticeId)), [notifications]);
}
