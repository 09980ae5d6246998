import { listDevices } from '@home-energy/core/api/devices';
import type { Action } from '@home-energy/core/model/action';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useHomeQuery } from '../../../data/index.ts';
import { Column, FieldError, IconButton, Row, spacing, useFormField } from '../../../ui/index.ts';
import { DurationField } from '../../automate/parts/duration-field.tsx';
import { CommandEditor } from '../../devices/index.ts';
import { ActionRow } from './action-row.tsx';

interface ActionEditorProps {
  index: number;
  isLast: boolean;
  isExpanded: boolean;
  onToggle(): void;
  onMove(toIndex: number): void;
  onRemove(): void;
}

function ActionFields({ name }: { name: string }) {
  const { t } = useTranslation();
  const { value: action, setValue } = useFormField<Action>(name);
  const device = useHomeQuery(listDevices).data?.find(({ id }) => id === action.deviceId);
  return (
    <>
      <FieldError name={`${name}.deviceId`} />
      {device && (
        <CommandEditor
          device={device}
          value={action}
          onChange={(command) =>
            setValue({ deviceId: device.id, delaySec: action.delaySec, ...command })
          }
        />
      )}
      <FieldError name={`${name}.command`} />
      <FieldError name={`${name}.value`} />
      <DurationField name={`${name}.delaySec`} label={t('scenarios.actions.delay')} />
    </>
  );
}

function ActionButtons({ index, isLast, onMove, onRemove }: ActionEditorProps) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <IconButton
        variant="secondary"
        icon={ArrowUp}
        label={t('scenarios.actions.moveUp')}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        variant="secondary"
        icon={ArrowDown}
        label={t('scenarios.actions.moveDown')}
        disabled={isLast}
        onPress={() => onMove(index + 1)}
      />
      <IconButton
        icon={Trash}
        color="danger"
        label={t('scenarios.actions.remove')}
        onPress={onRemove}
        style={{ marginLeft: 'auto' }}
      />
    </Row>
  );
}

/** One row of the form's `actions`, which expands into its controls. */
export function ActionEditor(props: ActionEditorProps) {
  const { index, isExpanded, onToggle } = props;
  const name = `actions.${index}`;
  const action = useFormField<Action>(name).value;
  return (
    <>
      <ActionRow action={action} aria-expanded={isExpanded} onPress={onToggle} />
      {isExpanded && (
        <Column gap="sm" style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.lg }}>
          <ActionFields name={name} />
          <ActionButtons {...props} />
        </Column>
      )}
    </>
  );
}
