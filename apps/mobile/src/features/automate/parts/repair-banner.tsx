import type { DisabledReason } from '@home-energy/core/model/automation';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/index.ts';

/** Heads the editor of a rule that the server disabled. */
export function RepairBanner({ reason }: { reason: DisabledReason }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      title={t(`automate.disabledReasons.${reason}`)}
      message={t('automate.repairHint')}
    />
  );
}
