import type { Action } from '@home-energy/core/model/action';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SegmentedControl, Sheet } from '../../../ui/index.ts';
import { isCover } from '../../automate/parts/device-filters.ts';
import { useDeviceOptions, type DeviceOption } from '../../devices/index.ts';
import { DeviceChecklist } from './device-checklist.tsx';

const COMMANDS = ['open', 'close'] as const;
type CoverCommand = (typeof COMMANDS)[number];

/** A window opens only if it is picked by itself, because an open one lets in rain and burglars. */
function listBulkIds(options: DeviceOption[], command: CoverCommand): string[] {
  return options
    .filter(({ device }) => command === 'close' || device.coverType !== 'window')
    .map(({ value }) => value);
}

/** Adds the same action for several covers. */
export function CoversSheet({
  onAdd,
  onClose,
}: {
  onAdd(actions: Action[]): void;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const options = useDeviceOptions(isCover);
  const [command, setCommand] = useState<CoverCommand>('open');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function changeCommand(nextCommand: CoverCommand) {
    setCommand(nextCommand);
    setSelectedIds(listBulkIds(options, nextCommand).filter((id) => selectedIds.includes(id)));
  }

  function addActions() {
    onAdd(selectedIds.map((deviceId) => ({ deviceId, command, delaySec: 0 })));
    onClose();
  }

  return (
    <Sheet
      title={t('scenarios.covers.title')}
      onClose={onClose}
      footer={
        <Button label={t('common.add')} disabled={selectedIds.length === 0} onPress={addActions} />
      }
    >
      <SegmentedControl
        label={t('devices.command')}
        options={COMMANDS.map((value) => ({ value, label: t(`devices.commands.${value}`) }))}
        value={command}
        onChange={changeCommand}
      />
      <DeviceChecklist
        options={options}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        bulkIds={listBulkIds(options, command)}
      />
    </Sheet>
  );
}
