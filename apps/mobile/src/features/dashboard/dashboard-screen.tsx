import { listDevices } from '@home-energy/core/api/devices';
import { listHomes } from '@home-energy/core/api/homes';
import { isMetering } from '@home-energy/core/rules/devices';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useApiQuery, useHome, useHomeQuery, usePermission } from '../../data/index.ts';
import { AddRow, IconButton, List, Screen } from '../../ui/index.ts';
import { AwayBanner } from '../calendar/away/away-banner.tsx';
import { AwayRow } from '../calendar/away/away-row.tsx';
import { CarbonCard } from '../carbon/carbon-card.tsx';
import { StarredDevices } from '../devices/index.ts';
import { MeterRolePrompt } from '../energy/meter-role-prompt.tsx';
import { TodayCard } from '../energy/today-card.tsx';
import { NoticesBell } from '../notices/notices-bell.tsx';
import { OfferCards } from '../offers/offer-cards.tsx';
import { ResetBanner } from '../ownership/reset-banner.tsx';
import { StarredScenarios } from '../scenarios/starred-scenarios.tsx';
import { FirstSteps } from './first-steps.tsx';
import { OfflineBanner } from './offline-banner.tsx';
import { PowerCard } from './power-card.tsx';

function HeaderActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const homes = useApiQuery(listHomes).data ?? [];
  return (
    <>
      {homes.length > 1 && (
        <IconButton
          icon={House}
          label={t('dashboard.switchHome')}
          onPress={() => navigation.navigate('HomePicker')}
        />
      )}
      <NoticesBell />
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}

/** An installer has no first steps and may have no energy cards, so this is their entry point. */
function AddDeviceShortcut() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <List>
      <AddRow title={t('pairing.title')} onPress={() => navigation.navigate('AddDevice')} />
    </List>
  );
}

export function DashboardScreen() {
  const home = useHome();
  const canViewEnergy = usePermission('energy.view');
  const canAdminister = usePermission('home.administer');
  const canManageDevices = usePermission('devices.manage');
  const canEditRules = usePermission('rules.edit');
  const canViewRules = usePermission('scenarios.launch');
  const devices = useHomeQuery(listDevices, {}, { ignoresReports: true }).data;
  const lacksMeter = devices !== undefined && !devices.some(isMetering);
  const energyCards = canViewEnergy && (
    <>
      <PowerCard lacksMeter={lacksMeter} />
      <TodayCard />
    </>
  );

  return (
    <Screen refreshable title={home.name} headerActions={<HeaderActions />}>
      <OfflineBanner />
      {canViewRules && <AwayBanner />}
      <ResetBanner />
      <OfferCards />
      {canAdminister && <FirstSteps />}
      {canManageDevices && !canAdminister && <AddDeviceShortcut />}
      {!lacksMeter && energyCards}
      <MeterRolePrompt />
      <StarredDevices />
      {canViewRules && <StarredScenarios />}
      {/* Without a meter they show only zeros, so the controls come first. */}
      {lacksMeter && energyCards}
      <CarbonCard />
      {canEditRules && (
        <List>
          <AwayRow />
        </List>
      )}
    </Screen>
  );
}
