import { listActivity } from '@home-energy/core/api/activity';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useHomeQuery } from '../../data/index.ts';
import { Card, List, ListRow, QueryView, Section, Text, useFormat } from '../../ui/index.ts';
import { ActivityRow } from './activity-row.tsx';
import type { ActivityFilter } from './use-activity-pages.ts';
import { useScopeText } from './use-scope-text.ts';

const ENTRY_COUNT = 3;

/** A section of the screen of a device, a scenario or an automation. */
export function RecentActivity(filter: ActivityFilter) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const navigation = useAppNavigation();
  const scopeText = useScopeText();
  const query = useHomeQuery(listActivity, { query: { ...filter, limit: ENTRY_COUNT } });
  return (
    <Section title={t('activity.recent')} footer={filter.deviceId ? scopeText : undefined}>
      <QueryView compact query={query}>
        {({ entries }) =>
          entries.length === 0 ? (
            <Card>
              <Text color="secondary">{t('activity.emptyTitle')}</Text>
            </Card>
          ) : (
            <List>
              {entries.map((entry) => (
                <ActivityRow
                  key={entry.id}
                  entry={entry}
                  timeText={formatDateTime(entry.ts)}
                  {...filter}
                />
              ))}
              <ListRow
                title={t('activity.seeAll')}
                onPress={() => navigation.navigate('Activity', filter)}
              />
            </List>
          )
        }
      </QueryView>
    </Section>
  );
}
