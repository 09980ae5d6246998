import { listDevices, type Device } from '@home-energy/core/api/devices';
import Router from 'lucide-react-native/icons/router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../app/navigation.ts';
import { useHomeQuery } from '../../data/index.ts';
import { EmptyState, ListRow, ListScreen, ListSegment, QueryView } from '../../ui/index.ts';
import { joinPhrases, useDeviceOptions } from '../devices/index.ts';
import { DeleteSheet } from '../devices/settings/delete-sheet.tsx';
import { InterviewSheet } from '../devices/settings/interview-sheet.tsx';

/** Lists a gateway's devices, and applies a tool to the one that is tapped. */
export function DeviceChoiceScreen({ route }: ScreenProps<'DeviceChoice'>) {
  const { gatewayId, tool } = route.params;
  const { t } = useTranslation();
  const query = useHomeQuery(listDevices);
  const options = useDeviceOptions((device) => device.gatewayId === gatewayId);
  const [chosenDevice, setChosenDevice] = useState<Device>();
  const ToolSheet = tool === 'remove' ? DeleteSheet : InterviewSheet;

  return (
    <>
      <ListScreen
        title={t(`deviceTools.tools.${tool}.title`)}
        empty={
          <QueryView query={query}>
            {() => <EmptyState icon={Router} title={t('deviceTools.noDevices')} />}
          </QueryView>
        }
        data={options}
        keyExtractor={({ value }) => value}
        renderItem={({ item: { device, icon, description }, index }) => (
          <ListSegment isFirst={index === 0} isLast={index === options.length - 1}>
            <ListRow
              icon={icon}
              title={device.name}
              subtitle={joinPhrases([
                description,
                !device.reachable && t('devices.state.unreachable'),
              ])}
              onPress={() => setChosenDevice(device)}
            />
          </ListSegment>
        )}
      />
      {chosenDevice && (
        <ToolSheet device={chosenDevice} onClose={() => setChosenDevice(undefined)} />
      )}
    </>
  );
}
