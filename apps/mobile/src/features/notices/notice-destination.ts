import type { NoticeContent } from '@home-energy/core/api/notices';
import type { ScreenName, ScreenParams } from '../../app/navigation.ts';

type Destination = { [Name in ScreenName]: { name: Name; params: ScreenParams[Name] } }[ScreenName];

export const DASHBOARD: Destination = { name: 'Tabs', params: { screen: 'Dashboard' } };

export function getNoticeDestination(content: NoticeContent): Destination {
  switch (content.type) {
    case 'hub-offline':
    case 'hub-online':
      return DASHBOARD;
    case 'keep-on-off':
    case 'keep-on-restored':
    case 'device-silent':
      return { name: 'DeviceDetail', params: { deviceId: content.deviceId } };
    case 'run-failed':
    case 'run-recovered':
      return { name: 'Run', params: { runId: content.runId } };
    case 'automation-loop':
      return { name: 'Tabs', params: { screen: 'Automate', params: { section: 'automations' } } };
    case 'automation-paused':
      return { name: 'Automation', params: { automationId: content.automationId } };
    case 'invitation':
    case 'transfer-request':
      return { name: 'Invitations', params: undefined };
    case 'invitation-answered':
    case 'transfer-answered':
      return { name: 'People', params: undefined };
    case 'deadline-missed':
      return { name: 'Scheduling', params: undefined };
    case 'always-on-rise':
    case 'over-budget':
      return { name: 'Savings', params: undefined };
  }
}

/** False for an offer, whose reader need not belong to the home. */
export function needsOpenHome({ type }: NoticeContent): boolean {
  return type !== 'invitation' && type !== 'transfer-request';
}
