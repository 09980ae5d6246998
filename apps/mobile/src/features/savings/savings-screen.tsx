import { getSavings } from '@home-energy/core/api/savings';
import { useTranslation } from 'react-i18next';
import { useHomeQuery } from '../../data/index.ts';
import { QueryView, Screen } from '../../ui/index.ts';
import { MissingTariffBanner } from '../tariffs/missing-tariff-banner.tsx';
import { AlwaysOnSection } from './always-on-section.tsx';
import { ComparisonSection } from './comparison-section.tsx';
import { ForecastSection } from './forecast-section.tsx';
import { SchedulingCard } from './scheduling-card.tsx';

export function SavingsScreen() {
  const { t } = useTranslation();
  const query = useHomeQuery(getSavings);
  return (
    <Screen refreshable>
      <QueryView query={query}>
        {({ currency, hasLoads, scheduling, forecast, monthlyBudget, alwaysOn }) => (
          <>
            {currency === null ? (
              <MissingTariffBanner message={t('savings.noTariff')} />
            ) : (
              <>
                <SchedulingCard savings={scheduling} hasLoads={hasLoads} currency={currency} />
                <ForecastSection forecast={forecast} budget={monthlyBudget} currency={currency} />
              </>
            )}
            <AlwaysOnSection alwaysOn={alwaysOn} currency={currency} />
            <ComparisonSection hasLoads={hasLoads} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
