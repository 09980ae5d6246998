import type { Routine } from '@home-energy/core/api/calendar';
import { listScenarios } from '@home-energy/core/api/scenarios';
import type { LucideIcon } from 'lucide-react-native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { useHomeQuery } from '../../../data/index.ts';
import { SCENARIO_GLYPHS } from '../../scenarios/scenario-glyphs.ts';
import { MODE_STYLES } from '../mode-styles.ts';

export function useRoutineIcon({ mode, scenarioId }: Routine): LucideIcon {
  const scenario = useHomeQuery(listScenarios).data?.find(({ id }) => id === scenarioId);
  if (mode) return MODE_STYLES[mode].icon;
  return scenario ? SCENARIO_GLYPHS[scenario.icon] : CircleSlash;
}
