import { listImplausibleAmounts } from '@home-energy/core/rules/tariff/plausibility';
import type { Tariff } from '@home-energy/core/rules/tariff/tariff';
import { useTranslation } from 'react-i18next';
import { useConfirm, useFormat } from '../../ui/index.ts';
import { useTariffText } from './use-tariff-text.ts';

/** Returns a function that resolves to whether a tariff may be saved, asking if it looks mistyped. */
export function useConfirmAmounts() {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const { formatPrice } = useTariffText();
  const confirm = useConfirm();

  return async function confirmAmounts(tariff: Tariff): Promise<boolean> {
    const amounts = listImplausibleAmounts(tariff).map((amount) =>
      formatPrice(amount, tariff.currency),
    );
    if (amounts.length === 0) return true;
    return confirm({
      title: t('tariffs.implausible.title', { amounts: formatList(amounts) }),
      message: t('tariffs.implausible.message'),
      confirmLabel: t('tariffs.implausible.confirm'),
      cancelLabel: t('common.keepEditing'),
    });
  };
}
