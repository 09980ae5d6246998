import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Divider, fills, Row, Text, useFormat, type FillName } from '../../ui/index.ts';
import type { PowerFlows } from './power-flows.ts';

function DetailRow({ label, powerW, fill }: { label: string; powerW?: number; fill?: FillName }) {
  const { formatPower } = useFormat();
  return (
    <Row gap="sm">
      <View style={[styles.swatch, fill && { backgroundColor: fills[fill] }]} />
      <Text style={styles.label}>{label}</Text>
      <Text variant="strong" tabular>
        {powerW === undefined ? '–' : formatPower(powerW)}
      </Text>
    </Row>
  );
}

interface PowerDetailsProps {
  flows: PowerFlows | undefined;
  productionW: number | null;
}

export function PowerDetails({ flows, productionW }: PowerDetailsProps) {
  const { t } = useTranslation();
  const hasSolarMeter = productionW !== null;
  return (
    <Column gap="sm">
      <Divider />
      <DetailRow label={t('dashboard.power.gridImport')} powerW={flows?.importW} fill="grid" />
      {hasSolarMeter && (
        <DetailRow label={t('dashboard.power.solarUsed')} powerW={flows?.solarUsedW} fill="solar" />
      )}
      {(hasSolarMeter || Boolean(flows?.exportW)) && (
        <DetailRow label={t('dashboard.power.gridExport')} powerW={flows?.exportW} fill="export" />
      )}
      {hasSolarMeter && <DetailRow label={t('dashboard.power.production')} powerW={productionW} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  label: { flex: 1 },
});
