import type { Device } from '@home-energy/core/api/devices';
import { getScheduling } from '@home-energy/core/api/planner';
import { isSwitchedByHub } from '@home-energy/core/rules/planner/plan-home';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useHomeQuery, usePermission } from '../../data/index.ts';
import { List, ListRow } from '../../ui/index.ts';
import { isSwitchableLoad } from '../automate/parts/device-filters.ts';

function LinkRow(props: { subtitle: string; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <List>
      <ListRow icon={CalendarClock} title={t('scheduling.title')} {...props} />
    </List>
  );
}

/** For Device Detail: leads to the device's plan, or to its set-up if it could have one. */
export function SchedulingLink({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = usePermission('energy.manage');
  const isRelevant = usePermission('energy.view') && isSwitchableLoad(device);
  const loads = useHomeQuery(getScheduling, {}, { skip: !isRelevant }).data?.loads;
  if (!isRelevant || !loads) return null;

  const load = loads.find(({ deviceId }) => deviceId === device.id);
  if (load) {
    return (
      <LinkRow
        subtitle={t(
          isSwitchedByHub(load) ? 'scheduling.link.switched' : 'scheduling.link.suggested',
        )}
        onPress={() => navigation.navigate('Scheduling')}
      />
    );
  }
  return (
    canManage && (
      <LinkRow
        subtitle={t('scheduling.link.setUp')}
        onPress={() => navigation.navigate('LoadEditor', { deviceId: device.id })}
      />
    )
  );
}
