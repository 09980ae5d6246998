import { markNoticesRead, type Notice } from '@home-energy/core/api/notices';
import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../app/navigation.ts';
import { useApiMutation, useIsOnline } from '../../data/index.ts';
import {
  Button,
  CacheNotice,
  EmptyState,
  IconButton,
  ListScreen,
  ListSegment,
  QueryFallback,
  Row,
  Text,
} from '../../ui/index.ts';
import { NoticeRow } from './notice-row.tsx';
import { useNotices } from './use-notices.ts';

function UnreadSummary({ notices }: { notices: Notice[] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const readMutation = useApiMutation(markNoticesRead);
  const noticeIds = notices.filter(({ isRead }) => !isRead).map(({ id }) => id);
  if (noticeIds.length === 0) return null;

  return (
    <Row wrap gap="xs" justify="space-between">
      <Text color="secondary">{t('notices.unreadCount', { count: noticeIds.length })}</Text>
      <Button
        variant="plain"
        label={t('notices.markAllRead')}
        disabled={!isOnline}
        loading={readMutation.isPending}
        onPress={() => readMutation.mutate({ body: { noticeIds } })}
      />
    </Row>
  );
}

export function NoticesScreen({ navigation }: ScreenProps<'Notices'>) {
  const { t } = useTranslation();
  const query = useNotices();
  const notices = query.data ?? [];
  return (
    <ListScreen
      headerActions={
        <IconButton
          icon={SlidersHorizontal}
          label={t('notices.settings.open')}
          onPress={() => navigation.navigate('NotificationSettings', undefined, { pop: true })}
        />
      }
      header={
        <>
          <CacheNotice query={query} />
          <UnreadSummary notices={notices} />
        </>
      }
      empty={
        query.data ? (
          <EmptyState
            icon={Bell}
            title={t('notices.emptyTitle')}
            message={t('notices.settings.topics')}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
      data={notices}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListSegment isFirst={index === 0} isLast={index === notices.length - 1}>
          <NoticeRow notice={item} />
        </ListSegment>
      )}
    />
  );
}
