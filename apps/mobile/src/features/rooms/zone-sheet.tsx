import {
  createZone,
  deleteZone,
  updateZone,
  zoneDraftSchema,
  type Zone,
} from '@home-energy/core/api/rooms';
import { useTranslation } from 'react-i18next';
import { useHomeMutation } from '../../data/index.ts';
import { DeleteButton, FormSheet, SubmitButton, TextField } from '../../ui/index.ts';

interface ZoneSheetProps {
  /** Absent for a new zone. */
  zone?: Zone;
  onClose(): void;
}

export function ZoneSheet({ zone, onClose }: ZoneSheetProps) {
  const { t } = useTranslation();
  const createMutation = useHomeMutation(createZone);
  const updateMutation = useHomeMutation(updateZone);
  const deleteMutation = useHomeMutation(deleteZone);

  return (
    <FormSheet
      title={t(zone ? 'rooms.editZone' : 'rooms.addZone')}
      schema={zoneDraftSchema}
      initialValues={{ name: zone?.name ?? '' }}
      onSubmit={(body) =>
        zone
          ? updateMutation.mutateAsync({ params: { zoneId: zone.id }, body })
          : createMutation.mutateAsync({ body })
      }
      onClose={onClose}
    >
      <TextField name="name" label={t('rooms.name')} autoFocus={!zone} submitsForm />
      <SubmitButton />
      {zone && (
        <DeleteButton
          label={t('rooms.deleteZone')}
          name={zone.name}
          message={t('rooms.deleteZoneMessage')}
          loading={deleteMutation.isPending}
          onConfirm={() =>
            deleteMutation.mutate({ params: { zoneId: zone.id } }, { onSuccess: onClose })
          }
        />
      )}
    </FormSheet>
  );
}
