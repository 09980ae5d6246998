import { MAX_METER_FILE_MB } from '@home-energy/core/model/meter-file';
import { useTranslation } from 'react-i18next';
import { List, ListRow, Section } from '../../ui/index.ts';

const SOURCE_KINDS = ['utilities', 'monitors', 'other'] as const;

export function SupportedFiles() {
  const { t } = useTranslation();
  return (
    <Section
      title={t('imports.supported.title')}
      footer={t('imports.supported.footer', { limit: MAX_METER_FILE_MB })}
    >
      <List>
        {SOURCE_KINDS.map((kind) => (
          <ListRow
            key={kind}
            title={t(`imports.supported.${kind}`)}
            subtitle={t(`imports.supported.${kind}Examples`)}
          />
        ))}
      </List>
    </Section>
  );
}
