import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../../app/navigation.ts';
import type { QueryResult } from '../../../data/index.ts';
import { EmptyState, QueryFallback, Screen } from '../../../ui/index.ts';

/** Replaces the screen of a rule that `query` has not loaded, or no longer lists. */
export function MissingRuleScreen({ query }: { query: QueryResult<unknown> }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen>
      {query.data === undefined || query.isFetching ? (
        <QueryFallback query={query} />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('automate.missing')}
          action={{ label: t('automate.goBack'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}
