// The events that native code sends on a phone.
import { act, screen } from '@testing-library/react-native';
import { AppState, Linking, Modal } from 'react-native';

const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };

/** Includes those of the screens under the visible one. */
export function listNativeElements(root = screen.UNSAFE_root) {
  return root.findAll(({ type }) => typeof type === 'string');
}

export function reportInsets(insets: Record<'top' | 'bottom' | 'left' | 'right', number>) {
  const provider = listNativeElements().find(({ props }) => props.onInsetsChange);
  act(() => provider.props.onInsetsChange({ nativeEvent: { insets, frame: WINDOW_FRAME } }));
}

/** Charts draw nothing until they know their width. */
export function reportLayouts() {
  const event = { nativeEvent: { layout: WINDOW_FRAME }, persist() {} };
  const views = listNativeElements().filter(({ type }) => type === 'View');
  act(() => views.forEach(({ props }) => props.onLayout?.(event)));
}

/** iOS reports when a hidden modal has faded out. */
export function finishModalDismissal() {
  const hiddenModals = screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => !props.visible);
  act(() => hiddenModals.forEach(({ props }) => props.onDismiss()));
}

function callListeners(emitter: typeof AppState | typeof Linking, event: unknown) {
  act(() => emitter.addEventListener.mock.calls.forEach(([, listener]) => listener(event)));
}

export function openLink(url: string) {
  callListeners(Linking, { url });
}

export function changeAppState(state: 'active' | 'background') {
  callListeners(AppState, state);
}
