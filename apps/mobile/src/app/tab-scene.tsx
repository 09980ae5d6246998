import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useAppSelector } from '../data/index.ts';
import { selectIsFetching } from '../data/store.ts';
import { useWasFocused } from './navigation.ts';

interface TabSceneProps extends PropsWithChildren {
  /** How long no query must be in flight before a hidden tab mounts. With null, it waits. */
  preloadDelayMs: number | null;
}

function useIsPreloaded(delayMs: number | null): boolean {
  const [isPreloaded, setIsPreloaded] = useState(false);
  const isDue = useAppSelector((state) => !isPreloaded && !selectIsFetching(state));

  useEffect(() => {
    if (!isDue || delayMs === null) return;
    // A transition lets a tap interrupt the render.
    const timeout = setTimeout(() => startTransition(() => setIsPreloaded(true)), delayMs);
    return () => clearTimeout(timeout);
  }, [isDue, delayMs]);

  return isPreloaded;
}

/** A phone detaches a hidden tab. A browser would go on painting it, and let the Tab key enter it. */
export function useHiddenTabStyle() {
  return useIsFocused() ? undefined : styles.hidden;
}

/** Mounts a tab in the background, so that it opens at once. */
export function TabScene({ preloadDelayMs, children }: TabSceneProps) {
  const hiddenStyle = useHiddenTabStyle();
  const wasFocused = useWasFocused();
  const isPreloaded = useIsPreloaded(preloadDelayMs);
  return <View style={[styles.scene, hiddenStyle]}>{(wasFocused || isPreloaded) && children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: Platform.select<object>({ web: { visibility: 'hidden' }, default: {} }),
});
