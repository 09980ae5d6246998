import { idSchema } from '@home-energy/core/model/fields';
import { createSurplusDrafts } from '@home-energy/core/rules/automations/templates';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { NumberField, SelectField } from '../../../ui/index.ts';
import { isSwitchableLoad } from '../../automate/parts/device-filters.ts';
import { useDeviceOptions } from '../../devices/index.ts';
import { MeterWarning } from '../meter-warning.tsx';
import { TemplateSheet } from './template-sheet.tsx';

const heaterSchema = z.object({ id: idSchema, powerW: z.int().min(100).max(20_000) });

export function SurplusSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const switchOptions = useDeviceOptions(isSwitchableLoad);
  const names = { start: t('templates.surplus.startName'), stop: t('templates.surplus.stopName') };
  return (
    <TemplateSheet
      title={t('templates.surplus.title')}
      schema={heaterSchema}
      initialValues={{ id: '', powerW: null }}
      createDrafts={(heater) => createSurplusDrafts(names, heater)}
      onClose={onClose}
    >
      <MeterWarning quantity="surplus" />
      <SelectField name="id" label={t('templates.surplus.heater')} options={switchOptions} />
      <NumberField
        name="powerW"
        label={t('templates.surplus.power')}
        hint={t('templates.surplus.hint')}
        unit="W"
      />
    </TemplateSheet>
  );
}
