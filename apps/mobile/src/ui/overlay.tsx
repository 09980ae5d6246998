import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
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

/** Lets an overlay hide the one that it covers from a browser's screen reader. */
const SetCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

/** The modal backdrop that dialogs and sheets share. */
export function Overlay(props: OverlayProps & { justify: ViewStyle['justifyContent'] }) {
  const { title, visible = true, onClose, justify, children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = use(SetCoveredContext);

  useEffect(() => {
    if (!visible) return;
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [visible, setIsParentCovered]);

  if (!visible) return null;

  return (
    <Modal
      aria-label={title}
      {...Platform.select({ web: { 'aria-hidden': isCovered } })}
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
        <SetCoveredContext value={setIsCovered}>{children}</SetCoveredContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
