import { undoImport, type MeterImport } from '@home-energy/core/api/imports';
import { QUANTITIES } from '@home-energy/core/model/meter-file';
import { useTranslation } from 'react-i18next';
import { useHomeMutation, useIsOnline } from '../../data/index.ts';
import {
  Button,
  List,
  ListRow,
  Section,
  showToast,
  useConfirm,
  useFormat,
} from '../../ui/index.ts';
import { SLOW_REQUEST } from './timeouts.ts';
import { useImportLabels } from './use-import-labels.ts';

function ImportRow({ meterImport: { id, summary } }: { meterImport: MeterImport }) {
  const { t } = useTranslation();
  const { formatEnergy } = useFormat();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const undoMutation = useHomeMutation(undoImport);
  const { source, period } = useImportLabels(summary);
  const totalLines = QUANTITIES.filter((quantity) => quantity in summary.totalsWh).map(
    (quantity) =>
      `${t(`imports.quantities.${quantity}`)} · ${formatEnergy(summary.totalsWh[quantity] ?? 0)}`,
  );

  async function confirmUndo() {
    const isConfirmed = await confirm({
      title: t('imports.undo.question'),
      message: t('imports.undo.message', { source, period }),
      confirmLabel: t('imports.undo.confirm'),
      cancelLabel: t('imports.undo.keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const onSuccess = () => showToast(t('imports.undo.done'));
    undoMutation.mutate({ params: { importId: id } }, { ...SLOW_REQUEST, onSuccess });
  }

  return (
    <ListRow
      title={source}
      subtitle={[period, ...totalLines].join('\n')}
      trailing={
        <Button
          variant="plain"
          label={t('imports.undo.button')}
          accessibilityLabel={t('imports.undo.label', { source, period })}
          disabled={!isOnline}
          loading={undoMutation.isPending}
          onPress={() => void confirmUndo()}
        />
      }
    />
  );
}

export function ImportList({ imports }: { imports: MeterImport[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('imports.list')}>
      <List>
        {imports.map((meterImport) => (
          <ImportRow key={meterImport.id} meterImport={meterImport} />
        ))}
      </List>
    </Section>
  );
}
