import type { ReactNode } from 'react';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { spacing } from './theme.ts';

interface SectionHeaderProps {
  title: string;
  /** A button at the end of the line. */
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row justify="space-between" style={{ paddingTop: spacing.sm }}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

interface SectionProps extends SectionHeaderProps {
  /** An explanation under the content. */
  footer?: string;
  children: ReactNode;
}

export function Section({ title, action, footer, children }: SectionProps) {
  return (
    <Column gap="sm">
      <SectionHeader title={title} action={action} />
      {children}
      {footer !== undefined && (
        <Text variant="caption" color="secondary">
          {footer}
        </Text>
      )}
    </Column>
  );
}
