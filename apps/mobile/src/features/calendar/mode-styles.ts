import type { ThermostatMode } from '@home-energy/core/model/schedule';
import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Leaf from 'lucide-react-native/icons/leaf';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { addOpacity, fills } from '../../ui/index.ts';

export const MODE_STYLES: Record<ThermostatMode, { icon: LucideIcon; fill: string }> = {
  comfort: { icon: Flame, fill: addOpacity(fills.heating, 0.85) },
  eco: { icon: Leaf, fill: addOpacity(fills.heating, 0.14) },
  frost: { icon: Snowflake, fill: addOpacity(fills.grid, 0.3) },
};
