import { createContext, use } from 'react';
import type { Formatters } from './formatters.ts';

export const FormatContext = createContext<Formatters | null>(null);

/** Formatters for the user's locale and the open home's time zone. */
export function useFormat(): Formatters {
  const formatters = use(FormatContext);
  if (!formatters) throw new Error('useFormat was called outside FormatContext');
  return formatters;
}
