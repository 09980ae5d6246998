import type { ReactNode } from 'react';
import { Column, Row } from '../layout.tsx';
import { useIsNarrow } from '../use-is-narrow.ts';

/** Two fields side by side or, on a narrow screen, one above the other. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const style = useIsNarrow() ? ({ width: '100%' } as const) : { flex: 1 };
  return (
    <Row wrap gap="lg" align="flex-start">
      <Column style={style}>{first}</Column>
      <Column style={style}>{second}</Column>
    </Row>
  );
}
