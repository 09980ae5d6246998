import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type PropsWithChildren } from 'react';
import { useAppSelector } from '../data/index.ts';
import { selectIsFetching } from '../data/store.ts';

const IDLE_DELAY_MS = 100;

/** Mounts `children` when the tab opens or, if that comes first, once the visible tab has loaded. */
export function PreloadedTab({ canPreload, children }: PropsWithChildren<{ canPreload: boolean }>) {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(false);
  const isDue = useAppSelector((state) => canPreload && !isMounted && !selectIsFetching(state));
  if (isFocused && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isDue) return;
    // A transition lets a tap interrupt the render.
    const timeout = setTimeout(() => startTransition(() => setIsMounted(true)), IDLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isDue]);

  return isMounted && children;
}
