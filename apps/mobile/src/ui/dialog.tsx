import { ScrollView, View } from 'react-native';
import { Overlay, type OverlayProps } from './overlay.tsx';
import { Text } from './text.tsx';
import { createStyles, radius, spacing } from './theme.ts';

interface DialogProps extends OverlayProps {
  message?: string;
}

/** A question in the middle of the screen. `children` holds its buttons, one of which closes it. */
export function Dialog({ message, children, ...overlayProps }: DialogProps) {
  const styles = useStyles();
  return (
    <Overlay {...overlayProps} justify="center">
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading" aria-level={2}>
            {overlayProps.title}
          </Text>
          {message !== undefined && <Text color="secondary">{message}</Text>}
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 400,
    marginBottom: spacing.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { padding: spacing.xl, gap: spacing.md },
}));
