import { Column, Row, Text } from '../../ui/index.ts';

interface ReceiptLineProps {
  label: string;
  detail?: string;
  value: string;
}

export function ReceiptLine({ label, detail, value }: ReceiptLineProps) {
  return (
    <Row accessible align="flex-start">
      <Column gap="none" flex>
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
