import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, radius, spacing } from './theme.ts';

/** A padded surface for free-form content. */
export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows. Each row draws a hairline above itself, and the card clips the first one. */
export function List({ children }: { children: ReactNode }) {
  return (
    <ListSegment isFirst isLast>
      {children}
    </ListSegment>
  );
}

interface ListSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a `List`, for virtualized lists, whose rows have no common parent. */
export function ListSegment({ isFirst, isLast, children }: ListSegmentProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        styles.clipped,
        !isFirst && styles.openTop,
        !isLast && styles.openBottom,
      ]}
    >
      <View style={isFirst && styles.firstRow}>{children}</View>
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  firstRow: { marginTop: -1 },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
