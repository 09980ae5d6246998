import { useTranslation } from 'react-i18next';
import { CheckboxRow, List, Text, toggleValue } from '../../../ui/index.ts';
import type { DeviceOption } from '../../devices/index.ts';

interface DeviceChecklistProps {
  options: DeviceOption[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
  /** What "Select all" selects: every option, except the windows that would open. */
  bulkIds: string[];
}

export function DeviceChecklist({ options, selectedIds, onChange, bulkIds }: DeviceChecklistProps) {
  const { t } = useTranslation();
  if (options.length === 0) return <Text color="secondary">{t('common.noOptions')}</Text>;

  return (
    <List>
      {bulkIds.length > 0 && (
        <CheckboxRow
          label={t(
            bulkIds.length < options.length ? 'devices.group.allButWindows' : 'devices.group.all',
          )}
          value={bulkIds.every((id) => selectedIds.includes(id))}
          onChange={(isChecked) => onChange(isChecked ? bulkIds : [])}
        />
      )}
      {options.map(({ value: id, label, description, icon }) => (
        <CheckboxRow
          key={id}
          label={label}
          subtitle={description}
          icon={icon}
          value={selectedIds.includes(id)}
          onChange={() => onChange(toggleValue(selectedIds, id))}
        />
      ))}
    </List>
  );
}
