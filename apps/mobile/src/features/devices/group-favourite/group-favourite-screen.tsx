import { listDevices } from '@home-energy/core/api/devices';
import { supportsCommand } from '@home-energy/core/rules/devices';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../../app/navigation.ts';
import { useConnection, useHome, useHomeQuery, useRuntime } from '../../../data/index.ts';
import {
  Button,
  CheckboxRow,
  ConnectionBanner,
  EmptyState,
  List,
  QueryView,
  Screen,
  Text,
  toggleValue,
  useFormat,
} from '../../../ui/index.ts';
import { describePosition, joinPhrases } from '../parts/describe-state.ts';
import { DeviceIcon } from '../parts/device-icon.tsx';
import { useDeviceOptions, type DeviceOption } from '../parts/device-picker.tsx';
import { GroupResults } from './group-results.tsx';

interface CoverSelectionProps {
  options: DeviceOption[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

function CoverSelection({ options, selectedIds, onChange }: CoverSelectionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (options.length === 0) {
    return (
      <EmptyState
        icon={Bookmark}
        title={t('devices.group.emptyTitle')}
        message={t('devices.group.emptyMessage')}
      />
    );
  }

  // A favourite position may be an open one, and a window opens only when it is picked by name.
  const bulkIds = options
    .filter(({ device }) => device.coverType !== 'window')
    .map(({ value }) => value);
  const otherSelectedIds = selectedIds.filter((id) => !bulkIds.includes(id));
  const describeFavourite = (position: number | null) =>
    position === null
      ? t('devices.group.noFavourite')
      : t('devices.group.favourite', { position: describePosition(position, t, format) });

  return (
    <>
      <Text color="secondary">{t('devices.group.message')}</Text>
      {bulkIds.length > 1 && (
        <List>
          <CheckboxRow
            label={t(
              bulkIds.length < options.length ? 'devices.group.allButWindows' : 'devices.group.all',
            )}
            value={bulkIds.every((id) => selectedIds.includes(id))}
            onChange={(isChecked) =>
              onChange(isChecked ? [...otherSelectedIds, ...bulkIds] : otherSelectedIds)
            }
          />
        </List>
      )}
      <List>
        {options.map(({ device, description }) => (
          <CheckboxRow
            key={device.id}
            leading={<DeviceIcon device={device} />}
            label={device.name}
            subtitle={joinPhrases([description, describeFavourite(device.favouritePosition)])}
            value={selectedIds.includes(device.id)}
            onChange={() => onChange(toggleValue(selectedIds, device.id))}
          />
        ))}
      </List>
    </>
  );
}

export function GroupFavouriteScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const homeId = useHome().id;
  const { commandSender, commandStore } = useRuntime();
  const { canControl } = useConnection();
  const query = useHomeQuery(listDevices);
  const options = useDeviceOptions((device) => supportsCommand(device, 'favourite'));
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isSent, setIsSent] = useState(false);
  const covers = options.map(({ device }) => device).filter(({ id }) => selectedIds.includes(id));

  function sendFavourite() {
    commandSender.sendGroupFavourite(
      homeId,
      covers.map(({ id }) => id),
    );
    setIsSent(true);
  }

  /** Leaves the covers that did not succeed selected, for another try. */
  function returnToSelection() {
    setSelectedIds(selectedIds.filter((id) => commandStore.getLatest(id)?.status !== 'acked'));
    setIsSent(false);
  }

  const footer = isSent ? (
    <>
      <Button label={t('common.done')} onPress={goBack} />
      <Button variant="plain" label={t('devices.group.chooseAgain')} onPress={returnToSelection} />
    </>
  ) : (
    <Button
      icon={Bookmark}
      label={
        covers.length > 0
          ? t('devices.group.sendTo', { count: covers.length })
          : t('devices.group.send')
      }
      disabled={!canControl || covers.length === 0}
      onPress={sendFavourite}
    />
  );

  return (
    <Screen footer={options.length > 0 && footer}>
      <ConnectionBanner />
      <QueryView query={query}>
        {() =>
          isSent ? (
            <GroupResults covers={covers} />
          ) : (
            <CoverSelection options={options} selectedIds={selectedIds} onChange={setSelectedIds} />
          )
        }
      </QueryView>
    </Screen>
  );
}
