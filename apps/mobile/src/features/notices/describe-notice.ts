import type { NoticeContent } from '@home-energy/core/api/notices';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../ui/index.ts';
import { getSourceName } from '../activity/source-name.ts';

/** A type whose wording depends on its content has one entry for each variant. */
function getMessageKey(content: NoticeContent) {
  switch (content.type) {
    case 'run-failed':
      return `${content.type}.${content.result}` as const;
    case 'invitation':
      return `${content.type}.${content.role}` as const;
    case 'transfer-request':
      return `${content.type}.${content.kind}` as const;
    case 'invitation-answered':
    case 'transfer-answered':
      return `${content.type}.${content.isAccepted ? 'accepted' : 'declined'}` as const;
    default:
      return content.type;
  }
}

/** The values that a message cannot interpolate as they are stored. */
function formatValues(content: NoticeContent, t: TFunction, format: Formatters) {
  switch (content.type) {
    case 'hub-offline':
      return { since: format.formatDateTime(content.since) };
    case 'run-failed':
    case 'run-recovered':
      return { sourceName: getSourceName(content.source, { t, format }) };
    case 'automation-loop':
      return { automationNames: format.formatList(content.automationNames) };
    case 'deadline-missed':
      return {
        time: format.formatTime(content.deadlineMs),
        duration: format.formatDuration(content.missingRunMs),
      };
    case 'always-on-rise':
      return {
        power: format.formatPower(content.powerW),
        previousPower: format.formatPower(content.previousPowerW),
      };
    case 'over-budget':
      return {
        month: format.formatDate(content.monthStartDate, 'month'),
        forecast: format.formatMoney(content.forecast, content.currency),
        budget: format.formatMoney(content.budget, content.currency),
      };
    default:
      return {};
  }
}

/** `t` takes only known keys, so a notice type that the locale lacks is a type error here. */
export function describeNotice(content: NoticeContent, t: TFunction, format: Formatters) {
  const key = getMessageKey(content);
  const replace = { ...content, ...formatValues(content, t, format) };
  return {
    title: t(`notices.types.${key}.title`, { replace }),
    body: t(`notices.types.${key}.body`, { replace }),
  };
}
