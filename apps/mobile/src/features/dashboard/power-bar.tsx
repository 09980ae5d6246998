import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Sun from 'lucide-react-native/icons/sun';
import UtilityPole from 'lucide-react-native/icons/utility-pole';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import {
  addOpacity,
  createStyles,
  fills,
  Icon,
  radius,
  Row,
  spacing,
  Text,
  useFormat,
  useTheme,
  useTransitionStyle,
  type FillName,
} from '../../ui/index.ts';
import type { PowerFlows } from './power-flows.ts';

const BAR_HEIGHT = 40;
/** The least width, in points, at which a span shows each of its parts. */
const MIN_WIDTHS = { icon: 24, number: 40, unit: 60, label: 96 };

interface SpanProps {
  powerW: number;
  /** Of the bar, from 0 to 1. */
  share: number;
  width: number;
}

function Span({ share, children }: PropsWithChildren<Pick<SpanProps, 'share'>>) {
  const transition = useTransitionStyle('width');
  return (
    <Animated.View style={[{ width: `${share * 100}%`, overflow: 'hidden' }, transition]}>
      {children}
    </Animated.View>
  );
}

function Segment({ fill, powerW, share, width }: SpanProps & { fill: FillName }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatNumber, formatPower } = useFormat();
  const paint = { backgroundColor: addOpacity(fills[fill], 0.4), borderColor: colors[fill] };
  return (
    <Span share={share}>
      <View style={[styles.segment, paint]}>
        {width >= MIN_WIDTHS.number && (
          <Text variant="label" tabular numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {width >= MIN_WIDTHS.unit ? formatPower(powerW) : formatNumber(powerW)}
          </Text>
        )}
      </View>
    </Span>
  );
}

/** Names the source above, or the destination below, of the segments that it spans. */
function Bracket({ icon, label, share, width }: SpanProps & { icon: LucideIcon; label: string }) {
  const styles = useStyles();
  return (
    <Span share={share}>
      <Row gap="xs" justify="center" style={styles.bracket}>
        <View style={styles.rule} />
        {width >= MIN_WIDTHS.icon && <Icon icon={icon} color="secondary" size={16} />}
        {width >= MIN_WIDTHS.label && (
          <Text variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        )}
        <View style={styles.rule} />
      </Row>
    </Span>
  );
}

/** Import, solar used and export, in that order, so that each source and destination is one span. */
export function PowerBar({ importW, solarUsedW, exportW }: PowerFlows) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPower } = useFormat();
  const [barWidth, setBarWidth] = useState(0);
  const totalW = importW + solarUsedW + exportW;
  if (totalW === 0) return <View style={styles.emptyBar} />;

  function measureSpan(powerW: number): SpanProps {
    return { powerW, share: powerW / totalW, width: (barWidth * powerW) / totalW };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('dashboard.power.summary', {
        gridImport: formatPower(importW),
        solarUsed: formatPower(solarUsedW),
        gridExport: formatPower(exportW),
      })}
      onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
    >
      <Row gap="none">
        <Bracket icon={UtilityPole} label={t('dashboard.power.grid')} {...measureSpan(importW)} />
        <Bracket
          icon={Sun}
          label={t('dashboard.power.solar')}
          {...measureSpan(solarUsedW + exportW)}
        />
      </Row>
      <Row gap="none">
        <Segment fill="grid" {...measureSpan(importW)} />
        <Segment fill="solar" {...measureSpan(solarUsedW)} />
        <Segment fill="export" {...measureSpan(exportW)} />
      </Row>
      <Row gap="none">
        <Bracket
          icon={House}
          label={t('dashboard.power.home')}
          {...measureSpan(importW + solarUsedW)}
        />
        <Bracket icon={UtilityPole} label={t('dashboard.power.export')} {...measureSpan(exportW)} />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  emptyBar: { height: BAR_HEIGHT, borderRadius: radius.control, backgroundColor: colors.inset },
  segment: {
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 1,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  bracket: { height: 28, marginHorizontal: spacing.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.hairline },
}));
