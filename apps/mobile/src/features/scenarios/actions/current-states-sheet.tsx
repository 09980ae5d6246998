import type { Device } from '@home-energy/core/api/devices';
import { createCurrentStateAction } from '@home-energy/core/rules/automations/templates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text, useFormat } from '../../../ui/index.ts';
import { describeState, useDeviceOptions } from '../../devices/index.ts';
import { DeviceChecklist } from './device-checklist.tsx';

function hasKnownState(device: Device): boolean {
  return device.reachable && createCurrentStateAction(device) !== null;
}

function isOpenWindow({ coverType, state }: Device): boolean {
  return coverType === 'window' && state.position !== 0;
}

interface CurrentStatesSheetProps {
  onPick(devices: Device[]): void;
  onClose(): void;
}

export function CurrentStatesSheet({ onPick, onClose }: CurrentStatesSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const options = useDeviceOptions(hasKnownState).map((option) => ({
    ...option,
    description: describeState(option.device, t, format),
  }));
  const devices = options.map(({ device }) => device);

  function pickDevices() {
    onPick(devices.filter(({ id }) => selectedIds.includes(id)));
    onClose();
  }

  return (
    <Sheet
      title={t('scenarios.states.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('scenarios.states.confirm')}
          disabled={selectedIds.length === 0}
          onPress={pickDevices}
        />
      }
    >
      <Text color="secondary">{t('scenarios.states.message')}</Text>
      <DeviceChecklist
        options={options}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        bulkIds={devices.filter((device) => !isOpenWindow(device)).map(({ id }) => id)}
      />
    </Sheet>
  );
}
