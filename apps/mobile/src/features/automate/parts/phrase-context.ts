import type { TFunction } from 'i18next';
import type { Formatters } from '../../../ui/index.ts';

/** What a function needs to put a rule into words. */
export interface PhraseContext {
  t: TFunction;
  format: Formatters;
  /** Also names a deleted device. */
  getDeviceName(deviceId: string | null): string;
  getScenarioName(scenarioId: string | null): string;
}

/** Stands for a part that is still loading, or that a draft lacks. */
export const PLACEHOLDER = '…';
