import type { Block, Span } from '@home-energy/core/api/news';
import { addNoBreakSpaces } from '@home-energy/core/typography';
import { Text as NativeText, View } from 'react-native';
import { createStyles, List, openLink, Row, SectionHeader, spacing, Text } from '../../ui/index.ts';
import { ArticleImage } from './article-image.tsx';

/** Inherits the size and colour of the `Text` around it. */
function SpanText({ span: { text, isBold, isItalic, isStruck, href } }: { span: Span }) {
  const styles = useStyles();
  const isLink = href !== undefined;
  return (
    <NativeText
      role={isLink ? 'link' : undefined}
      onPress={isLink ? () => openLink(href) : undefined}
      style={[
        isBold && styles.bold,
        isItalic && styles.italic,
        isStruck && styles.struck,
        isLink && styles.link,
      ]}
    >
      {addNoBreakSpaces(text)}
    </NativeText>
  );
}

function renderSpans(spans: Span[]) {
  return spans.map((span, index) => <SpanText key={index} span={span} />);
}

function Table({ rows }: { rows: Span[][][] }) {
  const styles = useStyles();
  return (
    <List>
      {rows.map((cells, rowIndex) => (
        <Row key={rowIndex} align="flex-start" style={styles.tableRow}>
          {cells.map((spans, columnIndex) => (
            <Text
              key={columnIndex}
              variant={rowIndex === 0 ? 'label' : 'body'}
              tabular
              style={styles.cell}
            >
              {renderSpans(spans)}
            </Text>
          ))}
        </Row>
      ))}
    </List>
  );
}

export function ArticleBlock({ block }: { block: Block }) {
  const styles = useStyles();
  switch (block.type) {
    case 'heading':
      return <SectionHeader title={block.spans.map(({ text }) => text).join('')} />;
    case 'paragraph':
      return (
        <Text selectable style={styles.prose}>
          {renderSpans(block.spans)}
        </Text>
      );
    case 'quote':
      return (
        <View style={styles.quote}>
          <Text color="secondary" style={styles.prose}>
            {renderSpans(block.spans)}
          </Text>
        </View>
      );
    case 'list-item':
      return (
        <Row gap="xs" align="flex-start" style={{ paddingLeft: block.depth * spacing.xl }}>
          <Text style={[styles.prose, styles.marker]}>{block.marker}</Text>
          <Text style={styles.prose}>{renderSpans(block.spans)}</Text>
        </Row>
      );
    case 'table':
      return <Table rows={block.rows} />;
    case 'image':
      return <ArticleImage image={block.image} />;
  }
}

const useStyles = createStyles(({ colors }) => ({
  prose: { fontSize: 17, lineHeight: 26 },
  bold: { fontWeight: '600' },
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline' },
  marker: { minWidth: 20, flexShrink: 0 },
  quote: { paddingLeft: spacing.lg, borderLeftWidth: 3, borderColor: colors.outline },
  tableRow: { padding: spacing.md, borderTopWidth: 1, borderColor: colors.hairline },
  cell: { flex: 1 },
}));
