import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../app/navigation.ts';
import {
  Button,
  CacheNotice,
  capitalize,
  Column,
  EmptyState,
  ListScreen,
  ListSegment,
  QueryFallback,
  SectionHeader,
  Select,
  spacing,
  Text,
  useFormat,
} from '../../ui/index.ts';
import { isControllable, useDeviceOptions } from '../devices/index.ts';
import { ActivityRow } from './activity-row.tsx';
import { useActivityPages, type ActivityFilter } from './use-activity-pages.ts';
import { useScopeText } from './use-scope-text.ts';

function ListFooter({ pages }: { pages: ReturnType<typeof useActivityPages> }) {
  const { t } = useTranslation();
  const scopeText = useScopeText();
  return (
    <Column style={{ paddingTop: spacing.lg }}>
      {pages.hasNextPage && (
        <Button
          variant="secondary"
          label={t('activity.showEarlier')}
          loading={pages.isLoadingNextPage}
          onPress={pages.loadNextPage}
        />
      )}
      <Text variant="caption" color="secondary" align="center">
        {scopeText}
      </Text>
    </Column>
  );
}

function ActivityList({ filter, header }: { filter: ActivityFilter; header: ReactNode }) {
  const { t } = useTranslation();
  const { formatInstantDate, formatTime } = useFormat();
  const pages = useActivityPages(filter);
  const { query, entries } = pages;
  const dayTitles = entries.map(({ ts }) => capitalize(formatInstantDate(ts, 'weekdayDayMonth')));

  return (
    <ListScreen
      data={entries}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      header={
        <>
          {header}
          <CacheNotice query={query} />
        </>
      }
      empty={
        query.data ? (
          <EmptyState
            icon={History}
            title={t('activity.emptyTitle')}
            message={t('activity.emptyMessage')}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
      ListFooterComponent={<ListFooter pages={pages} />}
      renderItem={({ item: entry, index }) => {
        const dayTitle = dayTitles[index] ?? '';
        const isFirst = dayTitle !== dayTitles[index - 1];
        return (
          <Column gap="sm" style={isFirst && { paddingTop: spacing.sm }}>
            {isFirst && <SectionHeader title={dayTitle} />}
            <ListSegment isFirst={isFirst} isLast={dayTitle !== dayTitles[index + 1]}>
              <ActivityRow entry={entry} timeText={formatTime(entry.ts)} {...filter} />
            </ListSegment>
          </Column>
        );
      }}
    />
  );
}

export function ActivityScreen({ route, navigation }: ScreenProps<'Activity'>) {
  const { t } = useTranslation();
  const { deviceId, sourceId } = route.params ?? {};
  const deviceOptions = useDeviceOptions(isControllable);
  return (
    <ActivityList
      key={`${deviceId} ${sourceId}`}
      filter={{ deviceId, sourceId }}
      header={
        <Select
          label={t('activity.device')}
          options={[{ value: null, label: t('activity.allDevices') }, ...deviceOptions]}
          value={deviceId ?? null}
          onChange={(value) => navigation.setParams({ deviceId: value ?? undefined })}
        />
      }
    />
  );
}
