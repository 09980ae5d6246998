import type { LucideIcon } from 'lucide-react-native';
import { IconDisc, useIsNarrow } from '../../../ui/index.ts';

/** Leads the row of a rule. On a narrow screen, the text gets its width instead. */
export function RuleIcon({ icon }: { icon: LucideIcon }) {
  return !useIsNarrow() && <IconDisc icon={icon} />;
}
