import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button.tsx';
import { Column } from './layout.tsx';
import { SlatWindow } from './slats.tsx';
import { Text } from './text.tsx';
import { spacing } from './theme.ts';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonProps;
  /** Further actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  return (
    <Column align="center" gap="xl" style={styles.container}>
      <SlatWindow icon={icon} />
      <Column gap="sm" style={styles.text}>
        <Text variant="heading" role="heading" aria-level={2} align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      <Column gap="sm">
        {action && <Button {...action} />}
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxl },
  text: { width: '100%', maxWidth: 320 },
});
