import MapPin from 'lucide-react-native/icons/map-pin';
import House from 'lucide-react-native/icons/house';
import Router from 'lucide-react-native/icons/router';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useConnection, useHome, usePermission } from '../../data/index.ts';
import { Badge, List, ListRow, Screen, useFormat } from '../../ui/index.ts';
import { LocationSheet } from '../homes/location-sheet.tsx';
import { OwnerSettings } from '../ownership/owner-settings.tsx';
import { ResetBanner } from '../ownership/reset-banner.tsx';
import { LeaveHomeRow } from '../people/leave-home-row.tsx';
import { RoomsLink } from './settings-links.tsx';

function LocationRow() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { coordinates } = useHome();
  const [isEditing, setIsEditing] = useState(false);
  const location = coordinates
    ? `${formatNumber(coordinates.latitude, 2)}° · ${formatNumber(coordinates.longitude, 2)}°`
    : t('homes.location.unset');
  return (
    <>
      <ListRow
        icon={MapPin}
        title={t('homes.location.title')}
        value={location}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <LocationSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

function EditableSettings() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const home = useHome();
  return (
    <List>
      <ListRow
        icon={House}
        title={t('homes.details')}
        subtitle={home.name}
        onPress={() => navigation.navigate('HomeDetails')}
      />
      <LocationRow />
      <RoomsLink />
    </List>
  );
}

function HomeSummary() {
  const { t } = useTranslation();
  const { role, hubSerial } = useHome();
  const { canControl } = useConnection();
  const hubBadge = canControl ? (
    <Badge tone="success" label={t('settings.hubConnected')} />
  ) : (
    <Badge tone="warning" label={t('settings.hubOffline')} />
  );
  return (
    <List>
      <ListRow icon={Router} title={t('settings.hub')} subtitle={hubSerial} accessory={hubBadge} />
      <ListRow icon={User} title={t('settings.role')} value={t(`common.roles.${role}`)} />
    </List>
  );
}

export function HomeSettingsScreen() {
  const canEdit = usePermission('home.edit');
  const canAdminister = usePermission('home.administer');
  const canLeave = usePermission('home.leave');
  return (
    <Screen refreshable>
      <ResetBanner />
      <HomeSummary />
      {canEdit && <EditableSettings />}
      {canAdminister && <OwnerSettings />}
      {canLeave && <LeaveHomeRow />}
    </Screen>
  );
}
