import { markNoticesRead, type Notice } from '@home-energy/core/api/notices';
import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useApiMutation, useIsOnline, useOpenHome, useOptionalHome } from '../../data/index.ts';
import { DASHBOARD, getNoticeDestination, needsOpenHome } from './notice-destination.ts';

export type OpenNotice = (notice: Notice) => void;

/** Its caller must outlive the screens, which all close when another home opens. */
export function useNoticeNavigation(): OpenNotice {
  const navigation = use(NavigationContainerRefContext);
  const isOnline = useIsOnline();
  const homeId = useOptionalHome()?.id;
  const openHome = useOpenHome();
  const readMutation = useApiMutation(markNoticesRead);
  const pendingNoticeRef = useRef<Notice>(undefined);

  function navigateToNotice({ content }: Notice) {
    const destination = getNoticeDestination(content);
    // The reader's role may have changed since, as it does when a transfer is accepted.
    const isAvailable = navigation?.getRootState()?.routeNames.includes(destination.name);
    const { name, params } = isAvailable ? destination : DASHBOARD;
    navigation?.dispatch(CommonActions.navigate(name, params, { pop: true }));
  }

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
