import { setSupplyLimit } from '@home-energy/core/api/planner';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeMutation, usePermission } from '../../data/index.ts';
import { FormSheet, ListRow, NumberField, SubmitButton, Text, useFormat } from '../../ui/index.ts';

export function SupplyLimitRow({ supplyLimitW }: { supplyLimitW: number | null }) {
  const { t } = useTranslation();
  const { formatPower } = useFormat();
  const canManage = usePermission('energy.manage');
  const { mutateAsync } = useHomeMutation(setSupplyLimit);
  const [isEditing, setIsEditing] = useState(false);
  const title = t('scheduling.supplyLimit.title');

  return (
    <>
      <ListRow
        icon={Gauge}
        title={title}
        value={
          supplyLimitW === null ? t('scheduling.supplyLimit.unset') : formatPower(supplyLimitW)
        }
        onPress={canManage ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <FormSheet
          title={title}
          schema={setSupplyLimit.body}
          initialValues={{ supplyLimitW }}
          onSubmit={(body) => mutateAsync({ body })}
          onClose={() => setIsEditing(false)}
        >
          <Text color="secondary">{t('scheduling.supplyLimit.message')}</Text>
          <NumberField
            name="supplyLimitW"
            label={t('scheduling.supplyLimit.field')}
            hint={t('scheduling.supplyLimit.hint')}
            unit="W"
          />
          <SubmitButton />
        </FormSheet>
      )}
    </>
  );
}
