import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { QueryResult } from '../data/use-api-query.ts';
import { useClock } from '../data/use-clock.ts';
import { useIsOnline } from '../data/use-connection.ts';
import { describeFailure } from '../locales/describe-failure.ts';
import { Banner } from './banner.tsx';
import { Card } from './card.tsx';
import { EmptyState } from './empty-state.tsx';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { spacing, useTheme } from './theme.ts';
import { useFormat } from './use-format.ts';

export function Spinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.secondary}
      style={{ flexGrow: 1, padding: spacing.xl }}
    />
  );
}

/** Reserves room for content, so that less of the screen shifts when it arrives. */
function LoadingCard({ height }: { height: number }) {
  return (
    <Card style={{ height }}>
      <Spinner />
    </Card>
  );
}

/** Gives the age of a query's data while it cannot be kept up to date. */
export function CacheNotice({ query }: { query: QueryResult<unknown> }) {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const isOnline = useIsOnline();
  const savedAtMs = !isOnline || query.error ? query.savedAtMs : undefined;
  const age = useClock((nowMs) =>
    savedAtMs === undefined ? undefined : formatAge(nowMs - savedAtMs),
  );
  if (age === undefined) return null;

  return (
    <Row gap="sm" justify="center">
      <Icon icon={CloudOff} color="secondary" size={16} />
      <Text variant="caption" color="secondary">
        {t(isOnline ? 'common.staleAge' : 'common.offlineAge', { age })}
      </Text>
    </Row>
  );
}

interface QueryFallbackProps {
  query: QueryResult<unknown>;
  /** For one part of a screen: a smaller error, and no notice of the data's age. */
  compact?: boolean;
}

/** What stands in for a query that has no data: a spinner, or its failure with a retry button. */
export function QueryFallback({ query, compact }: QueryFallbackProps) {
  const { t } = useTranslation();
  if (!query.error) return <LoadingCard height={compact ? 112 : 280} />;

  const isOffline = query.error.code === 'unreachable';
  const content = {
    icon: isOffline ? CloudOff : CircleAlert,
    title: t(isOffline ? 'common.offline' : 'common.loadFailed'),
    message: isOffline ? t('common.notCached') : describeFailure(query.error),
    action: { label: t('common.retry'), onPress: query.refetch, loading: query.isFetching },
  };
  return compact ? <Banner {...content} /> : <EmptyState {...content} />;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders a query's data, or its loading, error or offline state. */
export function QueryView<Data>({ query, compact, children }: QueryViewProps<Data>) {
  if (query.data === undefined) return <QueryFallback query={query} compact={compact} />;
  return (
    <>
      {!compact && <CacheNotice query={query} />}
      {children(query.data)}
    </>
  );
}
