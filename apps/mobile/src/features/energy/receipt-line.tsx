import { Column, Row, Text } from '../../ui/index.ts';

interface ReceiptLineProps {
  label: string;
  detail?: string;
  value: string;
}

export function ReceiptLine({ label, detail, value }: ReceiptLineProps) {
  return (
    <Row accessible wrap align="flex-start" style={{ rowGap: 0 }}>
      {/* With large text, a long value moves below instead of squeezing the label. */}
      <Column gap="none" style={{ flexGrow: 1, flexBasis: '45%' }}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        )}
      </Column>
      <Text tabular align="right">
        {value}
      </Text>
    </Row>
  );
}
