import { MAX_ACTIONS } from '@home-energy/core/model/action';
import { idSchema } from '@home-energy/core/model/fields';
import { createSunsetDraft } from '@home-energy/core/rules/automations/templates';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useHome } from '../../../data/index.ts';
import { MultiSelectField } from '../../../ui/index.ts';
import { isCover } from '../../automate/parts/device-filters.ts';
import { useDeviceOptions } from '../../devices/index.ts';
import { LocationPrompt } from '../location-prompt.tsx';
import { TemplateSheet } from './template-sheet.tsx';

const answersSchema = z.object({ coverIds: z.array(idSchema).min(1).max(MAX_ACTIONS) });

export function SunsetSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { coordinates } = useHome();
  const coverOptions = useDeviceOptions(isCover);
  const shutterIds = coverOptions
    .filter(({ device }) => device.coverType === 'shutter')
    .map(({ value }) => value);
  return (
    <TemplateSheet
      title={t('templates.sunset.title')}
      schema={answersSchema}
      initialValues={{ coverIds: shutterIds }}
      createDrafts={({ coverIds }) => [createSunsetDraft(t('templates.sunset.title'), coverIds)]}
      canCreate={coordinates !== null}
      onClose={onClose}
    >
      <LocationPrompt />
      <MultiSelectField
        name="coverIds"
        label={t('templates.sunset.covers')}
        hint={t('templates.sunset.hint')}
        options={coverOptions}
      />
    </TemplateSheet>
  );
}
