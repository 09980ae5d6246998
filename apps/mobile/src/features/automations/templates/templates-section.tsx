import { listDevices } from '@home-energy/core/api/devices';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeQuery } from '../../../data/index.ts';
import { List, ListRow, Section } from '../../../ui/index.ts';
import {
  isContact,
  isCover,
  isSwitchableLoad,
  isThermostat,
} from '../../automate/parts/device-filters.ts';
import { RuleIcon } from '../../automate/parts/rule-icon.tsx';
import { OpenWindowSheet } from './open-window-sheet.tsx';
import { SunsetSheet } from './sunset-sheet.tsx';
import { SurplusSheet } from './surplus-sheet.tsx';

const TEMPLATES = [
  { name: 'sunset', icon: Sunset, Sheet: SunsetSheet, requiredDevices: [isCover] },
  { name: 'surplus', icon: Sun, Sheet: SurplusSheet, requiredDevices: [isSwitchableLoad] },
  {
    name: 'window',
    icon: Grid2x2,
    Sheet: OpenWindowSheet,
    requiredDevices: [isContact, isThermostat],
  },
] as const;

export function TemplatesSection() {
  const { t } = useTranslation();
  const [openTemplate, setOpenTemplate] = useState<(typeof TEMPLATES)[number]>();
  const devices = useHomeQuery(listDevices, {}, { ignoresReports: true }).data ?? [];
  const usableTemplates = TEMPLATES.filter(({ requiredDevices }) =>
    requiredDevices.every((matchesDevice) => devices.some(matchesDevice)),
  );
  if (usableTemplates.length === 0) return null;

  return (
    <Section title={t('templates.title')}>
      <List>
        {usableTemplates.map((template) => (
          <ListRow
            key={template.name}
            leading={<RuleIcon icon={template.icon} />}
            title={t(`templates.${template.name}.title`)}
            subtitle={t(`templates.${template.name}.summary`)}
            onPress={() => setOpenTemplate(template)}
          />
        ))}
      </List>
      {openTemplate && <openTemplate.Sheet onClose={() => setOpenTemplate(undefined)} />}
    </Section>
  );
}
