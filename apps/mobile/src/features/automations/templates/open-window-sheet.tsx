import { getCalendar } from '@home-energy/core/api/calendar';
import { MAX_ACTIONS } from '@home-energy/core/model/action';
import { idSchema } from '@home-energy/core/model/fields';
import { DEFAULT_MODE_SETPOINTS } from '@home-energy/core/model/schedule';
import { createOpenWindowDrafts } from '@home-energy/core/rules/automations/templates';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useHomeQuery } from '../../../data/index.ts';
import { MultiSelectField, SelectField } from '../../../ui/index.ts';
import { isContact, isThermostat } from '../../automate/parts/device-filters.ts';
import { useDeviceOptions } from '../../devices/index.ts';
import { TemplateSheet } from './template-sheet.tsx';

const answersSchema = z.object({
  contactId: idSchema,
  thermostatIds: z.array(idSchema).min(1).max(MAX_ACTIONS),
});

export function OpenWindowSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const contactOptions = useDeviceOptions(isContact);
  const thermostatOptions = useDeviceOptions(isThermostat);
  const modeSetpoints = useHomeQuery(getCalendar).data?.modeSetpoints ?? DEFAULT_MODE_SETPOINTS;

  function createDrafts({ contactId, thermostatIds }: z.infer<typeof answersSchema>) {
    const names = {
      open: t('templates.window.openName'),
      closed: t('templates.window.closedName'),
    };
    const thermostats = thermostatOptions
      .map(({ device }) => device)
      .filter(({ id }) => thermostatIds.includes(id));
    return createOpenWindowDrafts(names, contactId, thermostats, modeSetpoints);
  }

  return (
    <TemplateSheet
      title={t('templates.window.title')}
      schema={answersSchema}
      initialValues={{ contactId: '', thermostatIds: [] }}
      createDrafts={createDrafts}
      onClose={onClose}
    >
      <SelectField
        name="contactId"
        label={t('templates.window.contact')}
        options={contactOptions}
      />
      <MultiSelectField
        name="thermostatIds"
        label={t('calendar.thermostats')}
        options={thermostatOptions}
      />
    </TemplateSheet>
  );
}
