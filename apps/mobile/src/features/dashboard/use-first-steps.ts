import { listAutomations } from '@home-energy/core/api/automations';
import { getCalendar } from '@home-energy/core/api/calendar';
import { listDevices } from '@home-energy/core/api/devices';
import { listPeople } from '@home-energy/core/api/people';
import { listScenarios } from '@home-energy/core/api/scenarios';
import { listTariffVersions } from '@home-energy/core/api/tariffs';
import type { LucideIcon } from 'lucide-react-native';
import Blinds from 'lucide-react-native/icons/blinds';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import Workflow from 'lucide-react-native/icons/workflow';
import { useAppNavigation } from '../../app/navigation.ts';
import { combineQueries, useHomeQuery } from '../../data/index.ts';

export interface FirstStep {
  name: 'devices' | 'rooms' | 'rules' | 'tariff' | 'people';
  icon: LucideIcon;
  isDone: boolean;
  onPress(): void;
}

/** Undefined until the home's data has loaded. */
export function useFirstSteps(): FirstStep[] | undefined {
  const navigation = useAppNavigation();
  const { data } = combineQueries({
    devices: useHomeQuery(listDevices, {}, { ignoresReports: true }),
    scenarios: useHomeQuery(listScenarios),
    automations: useHomeQuery(listAutomations),
    calendar: useHomeQuery(getCalendar),
    tariff: useHomeQuery(listTariffVersions),
    people: useHomeQuery(listPeople),
  });
  if (!data) return undefined;

  const { devices, scenarios, automations, calendar, tariff, people } = data;
  return [
    {
      name: 'devices',
      icon: Blinds,
      isDone: devices.length > 0,
      onPress: () => navigation.navigate('AddDevice'),
    },
    {
      name: 'rooms',
      icon: LayoutGrid,
      isDone: devices.some(({ roomId }) => roomId !== null),
      onPress: () => navigation.navigate('Rooms'),
    },
    {
      name: 'rules',
      icon: Workflow,
      isDone: scenarios.length + automations.length + calendar.routines.length > 0,
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'Automate', params: { section: 'automations' } }),
    },
    {
      name: 'tariff',
      icon: ReceiptText,
      isDone: tariff.versions.length > 0,
      onPress: () => navigation.navigate('TariffEditor'),
    },
    {
      name: 'people',
      icon: Users,
      isDone: people.members.length + people.invitations.length > 1,
      onPress: () => navigation.navigate('People'),
    },
  ];
}
