import {
  compareTariffs,
  type TariffComparison,
  type TariffResult,
} from '@home-energy/core/api/savings';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useHomeQuery, usePermission } from '../../data/index.ts';
import {
  Banner,
  Button,
  List,
  ListRow,
  QueryView,
  Section,
  Text,
  useFormat,
} from '../../ui/index.ts';
import { useImportAction } from '../imports/use-import-action.ts';

/** Tariffs whose totals are closer than this cost the same. */
const MIN_DIFFERENCE = 0.005;

/** Undefined with fewer than two tariffs to rank. The current tariff wins a tie. */
function findCheapest(results: TariffResult[], total: 'livedTotal' | 'scheduledTotal') {
  const ranked = results.filter(({ exclusion }) => exclusion === null);
  if (ranked.length < 2) return undefined;
  const lowestTotal = Math.min(...ranked.map((result) => result[total]));
  const cheapest = ranked.filter((result) => result[total] < lowestTotal + MIN_DIFFERENCE);
  return cheapest.find(({ id }) => id === null) ?? cheapest[0];
}

interface ResultRowProps {
  result: TariffResult;
  hasLoads: boolean;
  hasReadings: boolean;
}

function ResultRow({ result, hasLoads, hasReadings }: ResultRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useAppNavigation();
  const canManage = usePermission('energy.manage');
  const { id, name, currency, exclusion } = result;
  const totals = t(hasLoads ? 'savings.comparison.bothTotals' : 'savings.comparison.livedTotal', {
    lived: formatMoney(result.livedTotal, currency),
    scheduled: formatMoney(result.scheduledTotal, currency),
  });
  const summary = exclusion ? t(`savings.comparison.exclusions.${exclusion}`) : totals;

  function openTariff() {
    if (id === null) navigation.navigate('Tariff');
    else navigation.navigate('ComparedTariff', { comparedTariffId: id });
  }

  return (
    <ListRow
      title={name ?? t('savings.comparison.current')}
      subtitle={hasReadings ? summary : undefined}
      onPress={canManage ? openTariff : undefined}
    />
  );
}

function Results({ comparison, hasLoads }: { comparison: TariffComparison; hasLoads: boolean }) {
  const { t } = useTranslation();
  const importAction = useImportAction();
  const { results, dayCount, isApproximate } = comparison;
  const hasReadings = dayCount > 0;

  function describeCheapest(total: 'livedTotal' | 'scheduledTotal') {
    const cheapest = findCheapest(results, total);
    const name = cheapest?.name ?? t('savings.comparison.current');
    return cheapest && t(`savings.comparison.cheapest.${total}`, { name });
  }
  const cheapestText = hasReadings ? describeCheapest('livedTotal') : undefined;
  const notes = [
    t('savings.comparison.period', { count: dayCount }),
    hasLoads && t('savings.comparison.hindsight'),
    isApproximate && t('savings.comparison.approximate'),
  ];

  return (
    <>
      {cheapestText !== undefined && (
        <Banner
          tone="success"
          title={cheapestText}
          message={hasLoads ? describeCheapest('scheduledTotal') : undefined}
        />
      )}
      {results.length > 0 && (
        <List>
          {results.map((result) => (
            <ResultRow
              key={result.id}
              result={result}
              hasLoads={hasLoads}
              hasReadings={hasReadings}
            />
          ))}
        </List>
      )}
      {hasReadings ? (
        <Text variant="caption" color="secondary">
          {notes.filter(Boolean).join(' ')}
        </Text>
      ) : (
        <Banner message={t('savings.comparison.noReadings')} action={importAction} />
      )}
    </>
  );
}

export function ComparisonSection({ hasLoads }: { hasLoads: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = usePermission('energy.manage');
  const query = useHomeQuery(compareTariffs);
  return (
    <Section title={t('savings.comparison.title')}>
      <QueryView compact query={query}>
        {(comparison) => <Results comparison={comparison} hasLoads={hasLoads} />}
      </QueryView>
      {canManage && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('savings.comparison.add')}
          onPress={() => navigation.navigate('ComparedTariff')}
        />
      )}
    </Section>
  );
}
