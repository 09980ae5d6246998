import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from './theme.ts';

export interface OverlayProps {
  title: string;
  /** True by default, for an overlay that is rendered only while it is open. */
  visible?: boolean;
  /** Called for the backdrop, Android's back button and the Escape key. */
  onClose(): void;
  children?: ReactNode;
}

/** The modal backdrop that dialogs and sheets share. */
export function Overlay(props: OverlayProps & { justify: ViewStyle['justifyContent'] }) {
  const { title, visible = true, onClose, justify, children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { justifyContent: justify, paddingTop: insets.top + spacing.xl }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
