import type { PowerQuantity } from '@home-energy/core/model/automation';
import type { MeterRole } from '@home-energy/core/model/device';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/index.ts';
import { useDeviceOptions } from '../devices/index.ts';

type HomeQuantity = Exclude<PowerQuantity, 'device'>;

/** Any one of these roles gives the quantity a reading. */
const METER_ROLES_BY_QUANTITY: Record<HomeQuantity, MeterRole[]> = {
  load: ['grid', 'load', 'appliance'],
  'grid-import': ['grid', 'load', 'appliance'],
  production: ['solar'],
  surplus: ['grid', 'solar'],
};

/** Warns that a rule on `quantity` cannot run, if the home has no meter for it. */
export function MeterWarning({ quantity }: { quantity: HomeQuantity }) {
  const { t } = useTranslation();
  const meters = useDeviceOptions(({ meterRole }) =>
    METER_ROLES_BY_QUANTITY[quantity].some((role) => role === meterRole),
  );
  return meters.length === 0 && <Banner tone="warning" message={t('automations.power.noMeter')} />;
}
