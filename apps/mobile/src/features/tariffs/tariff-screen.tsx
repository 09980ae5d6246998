import { listTariffVersions, type TariffVersion } from '@home-energy/core/api/tariffs';
import { findVersion } from '@home-energy/core/rules/tariff/pricing';
import { addDays } from '@home-energy/core/rules/time';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useClock, useHomeQuery, usePermission, useToday } from '../../data/index.ts';
import {
  AddRow,
  EmptyState,
  List,
  ListRow,
  QueryView,
  Screen,
  Section,
  useFormat,
} from '../../ui/index.ts';
import { CurrentPricesSection } from './current-prices-section.tsx';
import { CurrentRateCard } from './current-rate-card.tsx';
import { PriceFilesSection } from './price-files-section.tsx';
import { useSetTariffAction } from './use-set-tariff-action.ts';
import { useTariffText } from './use-tariff-text.ts';

function NoTariff() {
  const { t } = useTranslation();
  const action = useSetTariffAction();
  return (
    <EmptyState
      icon={ReceiptText}
      title={t('tariffs.noTariff')}
      message={t(action ? 'tariffs.setTariffHint' : 'tariffs.askOwner')}
      action={action}
    />
  );
}

/** `versions` are newest first. */
function VersionList({ versions }: { versions: TariffVersion[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { describeTariff } = useTariffText();
  const navigation = useAppNavigation();
  const canManage = usePermission('energy.manage');
  const currentVersion = findVersion(versions, useToday());

  function describeDates({ validFrom }: TariffVersion, index: number): string {
    if (index < versions.length - 1) return t('tariffs.from', { date: formatDate(validFrom) });
    const nextVersion = versions[index - 1];
    if (!nextVersion) return t('tariffs.always');
    return t('tariffs.until', { date: formatDate(addDays(nextVersion.validFrom, -1)) });
  }

  return (
    <Section
      title={t('tariffs.versions')}
      footer={canManage ? t('tariffs.versionsHint') : undefined}
    >
      <List>
        {versions.map((version, index) => (
          <ListRow
            key={version.id}
            title={describeDates(version, index)}
            subtitle={describeTariff(version.tariff)}
            value={
              versions.length > 1 && version === currentVersion ? t('tariffs.current') : undefined
            }
            onPress={
              canManage
                ? () => navigation.navigate('TariffEditor', { tariffId: version.id })
                : undefined
            }
          />
        ))}
        {canManage && (
          <AddRow
            title={t('tariffs.addVersion')}
            onPress={() => navigation.navigate('TariffEditor')}
          />
        )}
      </List>
    </Section>
  );
}

function usesPublishedPrices({ tariff }: TariffVersion): boolean {
  return tariff.kind === 'colours' || tariff.kind === 'dynamic';
}

export function TariffScreen() {
  const canManage = usePermission('energy.manage');
  const tariffsQuery = useHomeQuery(listTariffVersions);
  const rateEndMs = tariffsQuery.data?.currentRate?.endMs ?? Infinity;
  const hasRateEnded = useClock((nowMs) => nowMs > rateEndMs);
  const refetchRate = useEffectEvent(tariffsQuery.refetch);
  useEffect(() => {
    if (hasRateEnded) refetchRate();
  }, [hasRateEnded]);

  return (
    <Screen refreshable>
      <QueryView query={tariffsQuery}>
        {({ versions, currentRate, files }) =>
          currentRate === null ? (
            <NoTariff />
          ) : (
            <>
              {!hasRateEnded && <CurrentRateCard rate={currentRate} />}
              <CurrentPricesSection versions={versions} />
              <VersionList versions={versions} />
              {canManage && versions.some(usesPublishedPrices) && (
                <PriceFilesSection files={files} />
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
