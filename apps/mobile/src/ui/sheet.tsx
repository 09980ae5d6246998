import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button.tsx';
import { ConfirmProvider } from './confirm.tsx';
import { Row } from './layout.tsx';
import { Overlay, type OverlayProps } from './overlay.tsx';
import { ScrollArea } from './scroll-area.tsx';
import { Text } from './text.tsx';
import { createStyles, MAX_CONTENT_WIDTH, radius, spacing } from './theme.ts';

interface SheetProps extends OverlayProps {
  /** Takes the full height and leaves scrolling to `children`, for a virtualized list. */
  fullHeight?: boolean;
  /** Stays under the content while that scrolls: the main button of a long sheet. */
  footer?: ReactNode;
}

/** A panel at the bottom of the screen, for a short form or a choice. */
export function Sheet({ fullHeight = false, footer, children, ...overlayProps }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay {...overlayProps} justify="flex-end">
      <View
        style={[styles.sheet, fullHeight && styles.fullHeight, { paddingBottom: insets.bottom }]}
      >
        <Row justify="space-between" style={styles.header}>
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            {overlayProps.title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={overlayProps.onClose} />
        </Row>
        {/* iOS presents a second modal only from inside the first. */}
        <ConfirmProvider>
          {fullHeight ? (
            children
          ) : (
            <ScrollArea contentContainerStyle={styles.content}>{children}</ScrollArea>
          )}
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </ConfirmProvider>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: { flex: 1 },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  title: { paddingVertical: spacing.sm },
  content: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
