import { useTranslation } from 'react-i18next';
import { CheckboxRow, List, Text, toggleValue } from '../../../ui/index.ts';
import type { DeviceOption } from '../../devices/index.ts';

interface DeviceChecklistProps {
  options: DeviceOption[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
  /** The first row, and the devices that it selects. */
  selectAll: { label: string; ids: string[] };
}

export function DeviceChecklist({
  options,
  selectedIds,
  onChange,
  selectAll,
}: DeviceChecklistProps) {
  const { t } = useTranslation();
  if (options.length === 0) return <Text color="secondary">{t('common.noOptions')}</Text>;

  return (
    <List>
      {selectAll.ids.length > 0 && (
        <CheckboxRow
          label={selectAll.label}
          value={selectAll.ids.every((id) => selectedIds.includes(id))}
          onChange={(isChecked) => onChange(isChecked ? selectAll.ids : [])}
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
