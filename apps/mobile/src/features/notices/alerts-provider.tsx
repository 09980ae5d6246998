import { createContext, use, type PropsWithChildren } from 'react';
import { useNoticeNavigation, type OpenNotice } from './use-notice-navigation.ts';
import { useSystemNotifications } from './use-system-notifications.ts';

const OpenNoticeContext = createContext<OpenNotice | null>(null);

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
