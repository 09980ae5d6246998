import { exportReadings } from '@home-energy/core/api/imports';
import type { LocalDate } from '@home-energy/core/rules/time';
import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { useHomeMutation, useServices } from '../../data/index.ts';
import {
  DateField,
  EmptyState,
  Form,
  QueryFallback,
  Screen,
  showErrorToast,
  SubmitButton,
  Text,
  useFormat,
} from '../../ui/index.ts';
import { useTodayReport } from '../energy/use-report.ts';
import { SLOW_REQUEST } from './timeouts.ts';

type ExportPeriod = { firstDate: LocalDate; lastDate: LocalDate };

function ExportForm({ history }: { history: ExportPeriod }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { formatDate, formatNumber } = useFormat();
  const exportMutation = useHomeMutation(exportReadings);
  // Spreadsheets expect semicolons wherever the comma is the decimal mark.
  const separator = formatNumber(0.5, 1).includes(',') ? ';' : ',';

  async function exportPeriod({ firstDate, lastDate }: ExportPeriod) {
    const query = { firstDate, lastDate, separator } as const;
    const { rowCount, csv } = await exportMutation.mutateAsync({ query }, SLOW_REQUEST);
    if (rowCount === 0) return showErrorToast(t('imports.export.emptyPeriod'));
    const name = `${t('imports.export.fileName')}_${firstDate}_${lastDate}.csv`;
    await files.save({ name, mimeType: 'text/csv', content: csv });
  }

  return (
    <Form schema={exportReadings.query} initialValues={history} onSubmit={exportPeriod}>
      <Screen footer={<SubmitButton label={t('imports.export.submit')} />}>
        <Text color="secondary">
          {t('imports.export.intro', {
            first: formatDate(history.firstDate),
            last: formatDate(history.lastDate),
          })}
        </Text>
        <DateField name="firstDate" label={t('imports.export.firstDate')} />
        <DateField name="lastDate" label={t('imports.export.lastDate')} />
        <Text variant="caption" color="secondary">
          {t('imports.export.hint')}
        </Text>
      </Screen>
    </Form>
  );
}

export function ExportScreen() {
  const { t } = useTranslation();
  const reportQuery = useTodayReport();
  const history = reportQuery.data?.history;
  if (history) return <ExportForm history={history} />;

  return (
    <Screen>
      {history === null ? (
        <EmptyState
          icon={FileDown}
          title={t('imports.export.emptyTitle')}
          message={t('imports.export.emptyMessage')}
        />
      ) : (
        <QueryFallback query={reportQuery} />
      )}
    </Screen>
  );
}
