import { confirmImport, type MeterImport } from '@home-energy/core/api/imports';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useHomeMutation } from '../../data/index.ts';
import { Banner, Button, Card, Icon, ProgressBar, Row, Text } from '../../ui/index.ts';
import { getChartPeriod } from './chart-period.ts';
import { useImportLabels } from './use-import-labels.ts';

/** An import that is being stored, and then its outcome. */
export function ImportProgress({ meterImport }: { meterImport: MeterImport }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirmMutation = useHomeMutation(confirmImport);
  const { source, period } = useImportLabels(meterImport.summary);

  switch (meterImport.status) {
    case 'storing':
      return (
        <Card>
          <Text variant="heading">{t('imports.storing')}</Text>
          <ProgressBar label={t('imports.storing')} progress={meterImport.progressPct / 100} />
          <Text color="secondary">{t('imports.storingHint')}</Text>
        </Card>
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          title={t('imports.nothingImported')}
          message={t('imports.failedMessage', { source })}
          action={{
            label: t('common.retry'),
            loading: confirmMutation.isPending,
            onPress: () => confirmMutation.mutate({ params: { importId: meterImport.id } }),
          }}
        />
      );
    case 'stored':
      return (
        <Card>
          <Row gap="sm" role="status" aria-live="polite">
            <Icon icon={CircleCheck} color="success" />
            <Text variant="heading">{t('imports.stored')}</Text>
          </Row>
          <Text color="secondary">{period}</Text>
          <Button
            variant="secondary"
            label={t('imports.seeCharts')}
            onPress={() =>
              navigation.popTo('Tabs', {
                screen: 'Energy',
                params: getChartPeriod(meterImport.summary),
              })
            }
          />
          <Button
            variant="secondary"
            label={t('imports.openDiagnosis')}
            onPress={() => navigation.popTo('Diagnosis')}
          />
        </Card>
      );
  }
}
