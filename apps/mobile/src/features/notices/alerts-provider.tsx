import { listNotices, markNoticesRead, type Notice } from '@home-energy/core/api/notices';
import { CommonActions } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import {
  useApiMutation,
  useApiQuery,
  useIsOnline,
  useLiveMessage,
  useOpenHome,
  useOptionalHome,
  useOptionalUser,
  useServices,
} from '../../data/index.ts';
import { useFormat } from '../../ui/index.ts';
import { joinPhrases } from '../devices/index.ts';
import { describeNotice } from './describe-notice.ts';
import { DASHBOARD, getNoticeDestination, needsOpenHome } from './notice-destination.ts';
import { useNotificationPreference } from './use-notification-preference.ts';

type OpenNotice = (notice: Notice) => void;

const OpenNoticeContext = createContext<OpenNotice | null>(null);

function useNoticeNavigation(): OpenNotice {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const homeId = useOptionalHome()?.id;
  const openHome = useOpenHome();
  const readMutation = useApiMutation(markNoticesRead);
  const pendingNoticeRef = useRef<Notice>(undefined);

  function navigateToNotice({ content }: Notice) {
    const destination = getNoticeDestination(content);
    // The reader's role may have changed since, as it does when a transfer is accepted.
    const isAvailable = navigation.getState().routeNames.includes(destination.name);
    const { name, params } = isAvailable ? destination : DASHBOARD;
    navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
  }

  // Opening another home closes every screen, so the notice's screen has to follow it.
  const resumeNavigation = useEffectEvent(() => {
    const notice = pendingNoticeRef.current;
    pendingNoticeRef.current = undefined;
    if (notice && notice.homeId === homeId) navigateToNotice(notice);
  });
  useEffect(() => resumeNavigation(), [homeId]);

  return function openNotice(notice) {
    if (!notice.isRead && isOnline) readMutation.mutate({ body: { noticeIds: [notice.id] } });
    if (notice.homeId !== homeId && needsOpenHome(notice.content)) {
      pendingNoticeRef.current = notice;
      openHome(notice.homeId);
    } else {
      navigateToNotice(notice);
    }
  };
}

function useSystemNotifications(openNotice: OpenNotice): void {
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
    if (notice) openNotice(notice);
  });
  useEffect(() => notifications.onPress?.((noticeId) => handlePress(noticeId)), [notifications]);
}

/** Raises alerts on every screen, and opens notices. It goes inside the navigation container. */
export function AlertsProvider({ children }: PropsWithChildren) {
  const openNotice = useNoticeNavigation();
  useSystemNotifications(openNotice);
  return <OpenNoticeContext value={openNotice}>{children}</OpenNoticeContext>;
}

/** Returns a function that marks a notice as read and shows its screen, in whichever home. */
export function useOpenNotice(): OpenNotice {
  const openNotice = use(OpenNoticeContext);
  if (!openNotice) throw new Error('useOpenNotice was called outside AlertsProvider');
  return openNotice;
}
