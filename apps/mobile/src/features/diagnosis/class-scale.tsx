import {
  ENERGY_CLASSES,
  MAX_KWH_PER_M2_YEAR,
  type EnergyClass,
} from '@home-energy/core/rules/diagnosis/energy-class';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, createStyles, radius, Row, spacing, Text } from '../../ui/index.ts';

/** The familiar green to red, light enough for `FILL_TEXT_COLOR` in both themes. */
const CLASS_FILLS: Record<EnergyClass, string> = {
  A: '#3fb573',
  B: '#76c561',
  C: '#b5d754',
  D: '#f6e14b',
  E: '#f8b83e',
  F: '#f58d3d',
  G: '#f0604d',
};
const FILL_TEXT_COLOR = '#141414';
const SHORTEST_BAR_PCT = 30;
const BAR_STEP_PCT = 6;

export function ClassTile({
  energyClass,
  large = false,
}: {
  energyClass: EnergyClass;
  large?: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('diagnosis.className', { energyClass })}
      style={[
        styles.tile,
        large && styles.largeTile,
        { backgroundColor: CLASS_FILLS[energyClass] },
      ]}
    >
      <Text variant={large ? 'title' : 'strong'} style={styles.fillText}>
        {energyClass}
      </Text>
    </View>
  );
}

export function ClassScale({ energyClass }: { energyClass: EnergyClass }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs" accessible role="img" aria-label={t('diagnosis.scaleLabel', { energyClass })}>
      {ENERGY_CLASSES.map((name, index) => (
        <Row key={name} gap="none">
          <Row
            justify="space-between"
            gap="xs"
            style={[
              styles.bar,
              {
                minWidth: `${SHORTEST_BAR_PCT + index * BAR_STEP_PCT}%`,
                backgroundColor: CLASS_FILLS[name],
              },
              name === energyClass && styles.selectedBar,
            ]}
          >
            <Text variant="strong" style={styles.fillText}>
              {name}
            </Text>
            <Text variant="caption" tabular style={styles.fillText}>
              {name === 'G' ? `> ${MAX_KWH_PER_M2_YEAR.F}` : `≤ ${MAX_KWH_PER_M2_YEAR[name]}`}
            </Text>
          </Row>
          {name === energyClass && (
            <>
              <View style={styles.leaderLine} />
              <View style={styles.marker}>
                <Text variant="label" color="background">
                  {t('diagnosis.yourHome')}
                </Text>
              </View>
            </>
          )}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fillText: { color: FILL_TEXT_COLOR },
  tile: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  largeTile: { minWidth: 60, minHeight: 60 },
  bar: {
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderTopRightRadius: radius.round,
    borderBottomRightRadius: radius.round,
  },
  selectedBar: { borderColor: colors.text },
  leaderLine: { flex: 1, height: 2, backgroundColor: colors.text },
  marker: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
}));
