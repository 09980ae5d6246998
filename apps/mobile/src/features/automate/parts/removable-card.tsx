import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, Row, spacing, Text } from '../../../ui/index.ts';

interface RemovableCardProps {
  title: string;
  onRemove(): void;
  children: ReactNode;
}

/** The fields of one item of a form's list. */
export function RemovableCard({ title, onRemove, children }: RemovableCardProps) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={title}>
      <Row justify="space-between">
        <Text variant="strong">{title}</Text>
        <IconButton
          icon={X}
          color="secondary"
          label={t('automate.remove', { title })}
          onPress={onRemove}
          style={{ margin: -spacing.md }}
        />
      </Row>
      {children}
    </Card>
  );
}
