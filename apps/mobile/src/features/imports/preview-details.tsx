import type { ImportPreview } from '@home-energy/core/api/imports';
import { QUANTITIES, type Quantity, type ReadingChoices } from '@home-energy/core/model/meter-file';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import House from 'lucide-react-native/icons/house';
import Sun from 'lucide-react-native/icons/sun';
import UtilityPole from 'lucide-react-native/icons/utility-pole';
import { useTranslation } from 'react-i18next';
import {
  IconDisc,
  List,
  ListRow,
  Section,
  Select,
  useFormat,
  type FillName,
} from '../../ui/index.ts';
import { PreviewNotices } from './preview-notices.tsx';
import type { DraftActions } from './use-import-draft.ts';
import { useImportLabels } from './use-import-labels.ts';

const QUANTITY_ICONS: Record<Quantity, { icon: LucideIcon; tint?: FillName }> = {
  imported: { icon: UtilityPole, tint: 'grid' },
  exported: { icon: ArrowUpFromLine, tint: 'export' },
  produced: { icon: Sun, tint: 'solar' },
  consumed: { icon: House },
};

interface PreviewDetailsProps {
  preview: ImportPreview;
  choices: ReadingChoices;
  actions: DraftActions;
}

export function PreviewDetails({ preview, choices, actions }: PreviewDetailsProps) {
  const { t } = useTranslation();
  const { formatEnergy } = useFormat();
  const { source, period } = useImportLabels(preview);

  return (
    <>
      {preview.asksQuantity && (
        <Section title={t('imports.preview.quantity')} footer={t('imports.preview.quantityHint')}>
          <Select
            label={t('imports.preview.quantity')}
            options={QUANTITIES.map((quantity) => ({
              value: quantity,
              label: t(`imports.quantities.${quantity}`),
              description: t(`imports.quantityHints.${quantity}`),
            }))}
            value={choices.quantity ?? 'imported'}
            onChange={(quantity) => actions.applyChoices({ quantity })}
          />
        </Section>
      )}
      <Section title={t('imports.preview.title')}>
        <List>
          <ListRow
            title={period}
            subtitle={`${source} · ${t(`imports.resolutions.${preview.resolution}`)}`}
          />
          {QUANTITIES.filter((quantity) => quantity in preview.totalsWh).map((quantity) => (
            <ListRow
              key={quantity}
              leading={<IconDisc {...QUANTITY_ICONS[quantity]} />}
              title={t(`imports.quantities.${quantity}`)}
              value={formatEnergy(preview.totalsWh[quantity] ?? 0)}
            />
          ))}
        </List>
      </Section>
      <PreviewNotices preview={preview} actions={actions} />
    </>
  );
}
