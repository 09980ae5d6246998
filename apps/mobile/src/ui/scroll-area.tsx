import { createContext, use, useCallback, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Leaves room above a field's error for its control and its label. */
const SCROLL_MARGIN = 160;

const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** Scrolls the nearest `ScrollArea` to a view. Of the calls in one frame, only the first counts. */
export function useScrollToView() {
  return use(ScrollToViewContext);
}

/** The scrolling body of a screen or a sheet. */
export function ScrollArea({
  children,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isScrollPendingRef = useRef(false);
  const animated = !useReducedMotion();

  const scrollToView = useCallback(
    (view: View) => {
      if (isScrollPendingRef.current) return;
      isScrollPendingRef.current = true;
      requestAnimationFrame(() => {
        isScrollPendingRef.current = false;
        if (!contentRef.current) return;
        view.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN), animated }),
        );
      });
    },
    [animated],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      // Lets a keyboard scroll content that has no control to focus.
      {...Platform.select({ web: { tabIndex: 0 as const } })}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
