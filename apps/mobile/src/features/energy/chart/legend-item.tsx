import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Text } from '../../../ui/index.ts';

/** `children` is a sample of what `label` names. */
export function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      <View aria-hidden>{children}</View>
      <Text variant="caption" color="secondary" tabular>
        {label}
      </Text>
    </Row>
  );
}
