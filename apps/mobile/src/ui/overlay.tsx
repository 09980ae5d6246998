import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from './theme.ts';
import { ToastHost } from './toast.tsx';

export interface OverlayProps {
  title: string;
  /** True by default, for an overlay that is rendered only while it is open. */
  visible?: boolean;
  /** Called for the backdrop, Android's back button and the Escape key. */
  onClose(): void;
  /** Called on iOS once the overlay has faded out, after `visible` became false. */
  onDismiss?(): void;
  children?: ReactNode;
}

/** Tells the screens, or another overlay, that an overlay covers them. */
const SetCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

/** Wraps the screens. A modal would hide their toasts, so only the top layer draws them. */
export function BaseLayer({ children }: PropsWithChildren) {
  const [isCovered, setIsCovered] = useState(false);
  return (
    <>
      <SetCoveredContext value={setIsCovered}>{children}</SetCoveredContext>
      {!isCovered && <ToastHost />}
    </>
  );
}

/** The modal backdrop that dialogs and sheets share. */
export function Overlay(props: OverlayProps & { justify: ViewStyle['justifyContent'] }) {
  const { title, visible = true, onClose, onDismiss, justify, children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = use(SetCoveredContext);

  useLayoutEffect(() => {
    if (!visible) return;
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [visible, setIsParentCovered]);

  return (
    <Modal
      aria-label={title}
      {...Platform.select({ web: { 'aria-hidden': isCovered } })}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {/* On Android a modal is another window, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={styles.window} onAccessibilityEscape={onClose}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.container,
            { justifyContent: justify, paddingTop: insets.top + spacing.xl },
          ]}
        >
          <SetCoveredContext value={setIsCovered}>{children}</SetCoveredContext>
        </KeyboardAvoidingView>
        {!isCovered && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
