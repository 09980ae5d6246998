import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List, ListRow, Section } from '../../../ui/index.ts';
import { OpenWindowSheet } from './open-window-sheet.tsx';
import { SunsetSheet } from './sunset-sheet.tsx';
import { SurplusSheet } from './surplus-sheet.tsx';

const TEMPLATES = [
  { name: 'sunset', icon: Sunset, Sheet: SunsetSheet },
  { name: 'surplus', icon: Sun, Sheet: SurplusSheet },
  { name: 'window', icon: Grid2x2, Sheet: OpenWindowSheet },
] as const;

export function TemplatesSection() {
  const { t } = useTranslation();
  const [openTemplate, setOpenTemplate] = useState<(typeof TEMPLATES)[number]>();
  return (
    <Section title={t('templates.title')}>
      <List>
        {TEMPLATES.map((template) => (
          <ListRow
            key={template.name}
            icon={template.icon}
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
