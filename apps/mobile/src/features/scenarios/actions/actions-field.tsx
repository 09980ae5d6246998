import type { Device } from '@home-energy/core/api/devices';
import { MAX_ACTIONS, type Action } from '@home-energy/core/model/action';
import { useFormikContext } from 'formik';
import Blinds from 'lucide-react-native/icons/blinds';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRow, Banner, Column, FieldError, List, Text, useFormField } from '../../../ui/index.ts';
import { isCover } from '../../automate/parts/device-filters.ts';
import {
  createDefaultCommand,
  DevicePicker,
  isControllable,
  useDeviceOptions,
} from '../../devices/index.ts';
import { ActionEditor } from './action-editor.tsx';
import { applyCurrentStates, moveAction } from './action-lists.ts';
import { CoversSheet } from './covers-sheet.tsx';
import { CurrentStatesSheet } from './current-states-sheet.tsx';

/** The index of the one expanded action. After a failed save, it moves to the first with an error. */
function useExpandedIndex() {
  const { errors, submitCount } = useFormikContext<{ actions: Action[] }>();
  const [expandedIndex, setExpandedIndex] = useState<number>();
  const invalidIndex =
    submitCount > 0 && Array.isArray(errors.actions) ? errors.actions.findIndex(Boolean) : -1;

  const errorKey = `${submitCount} ${invalidIndex}`;
  const [previousErrorKey, setPreviousErrorKey] = useState(errorKey);
  if (errorKey !== previousErrorKey) {
    setPreviousErrorKey(errorKey);
    if (invalidIndex !== -1) setExpandedIndex(invalidIndex);
  }
  return [expandedIndex, setExpandedIndex] as const;
}

function AddActionMenu({ onPickDevice }: { onPickDevice(device: Device): void }) {
  const { t } = useTranslation();
  const { value: actions, setValue } = useFormField<Action[]>('actions');
  const [sheet, setSheet] = useState<'device' | 'covers' | 'states'>();
  const hasSeveralCovers = useDeviceOptions(isCover).length > 1;
  const closeSheet = () => setSheet(undefined);
  return (
    <>
      <List>
        <AddRow title={t('scenarios.actions.add')} onPress={() => setSheet('device')} />
        {hasSeveralCovers && (
          <AddRow
            icon={Blinds}
            title={t('scenarios.covers.title')}
            onPress={() => setSheet('covers')}
          />
        )}
        <AddRow
          icon={ScanLine}
          title={t('scenarios.states.title')}
          onPress={() => setSheet('states')}
        />
      </List>
      {sheet === 'device' && (
        <DevicePicker filter={isControllable} onPick={onPickDevice} onClose={closeSheet} />
      )}
      {sheet === 'covers' && (
        <CoversSheet
          onAdd={(coverActions) => setValue([...actions, ...coverActions])}
          onClose={closeSheet}
        />
      )}
      {sheet === 'states' && (
        <CurrentStatesSheet
          onPick={(devices) => setValue(applyCurrentStates(actions, devices))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

/** Edits the form's `actions`. */
export function ActionsField() {
  const { t } = useTranslation();
  const { value: actions, setValue } = useFormField<Action[]>('actions');
  const [expandedIndex, setExpandedIndex] = useExpandedIndex();

  function updateActions(nextActions: Action[], nextExpandedIndex?: number) {
    setValue(nextActions);
    setExpandedIndex(nextExpandedIndex);
  }

  function addAction(device: Device) {
    const action = { deviceId: device.id, delaySec: 0, ...createDefaultCommand(device) };
    updateActions([...actions, action], actions.length);
  }

  return (
    <Column gap="sm">
      {actions.length > 0 && (
        <List>
          {actions.map((action, index) => (
            <ActionEditor
              key={index}
              index={index}
              isLast={index === actions.length - 1}
              isExpanded={index === expandedIndex}
              onToggle={() => setExpandedIndex(index === expandedIndex ? undefined : index)}
              onMove={(toIndex) => updateActions(moveAction(actions, index, toIndex), toIndex)}
              onRemove={() => updateActions(actions.filter((other) => other !== action))}
            />
          ))}
        </List>
      )}
      {actions.length > MAX_ACTIONS ? (
        <Banner tone="danger" message={t('errors.too-many-actions')} />
      ) : (
        <FieldError name="actions" />
      )}
      <AddActionMenu onPickDevice={addAction} />
      {actions.length > 1 && (
        <Text variant="caption" color="secondary">
          {t('scenarios.actions.hint', { actionCount: actions.length, limit: MAX_ACTIONS })}
        </Text>
      )}
    </Column>
  );
}
