import type { DayColour } from '@home-energy/core/rules/tariff/tariff';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, Row, Text, useTheme } from '../../ui/index.ts';

const DOT_COLORS: Record<DayColour, string> = { blue: '#2f6fd6', white: '#ffffff', red: '#d6372b' };
const DOT_SHAPE = { width: 14, height: 14, borderWidth: 1, borderRadius: radius.round };

/** A null `colour` has not been announced. */
export function ColourLabel({ colour }: { colour: DayColour | null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (colour === null) return <Text color="secondary">{t('tariffs.colours.unknown')}</Text>;
  return (
    <Row gap="sm">
      <View
        style={[DOT_SHAPE, { backgroundColor: DOT_COLORS[colour], borderColor: colors.outline }]}
      />
      <Text variant="strong">{t(`tariffs.colours.${colour}`)}</Text>
    </Row>
  );
}
