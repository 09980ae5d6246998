import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../../app/navigation.ts';
import type { QueryResult } from '../../../data/index.ts';
import { EmptyState, QueryFallback } from '../../../ui/index.ts';

/** Stands in for a device that is loading, failed to load, or is not in the home. */
export function MissingDevice({ query }: { query: QueryResult<unknown> }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  if (query.data === undefined) return <QueryFallback query={query} />;
  return (
    <EmptyState
      icon={Unlink}
      title={t('devices.detail.missingTitle')}
      message={t('devices.detail.missingMessage')}
      action={{ label: t('devices.detail.leave'), onPress: goBack }}
    />
  );
}
