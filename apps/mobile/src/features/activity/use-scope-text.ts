import { ACTIVITY_RETENTION_DAYS } from '@home-energy/core/api/activity';
import { useTranslation } from 'react-i18next';
import { useHome } from '../../data/index.ts';

/** What the log leaves out, so that its latest entry is not blamed for every change. */
export function useScopeText(): string {
  const { t } = useTranslation();
  return t(`activity.scopes.${useHome().role}`, { dayCount: ACTIVITY_RETENTION_DAYS });
}
