import type { ApplianceType } from '@home-energy/core/model/flexible-load';
import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import Plug from 'lucide-react-native/icons/plug';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Utensils from 'lucide-react-native/icons/utensils';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';

export const APPLIANCE_ICONS: Record<ApplianceType, LucideIcon> = {
  'water-heater': ShowerHead,
  car: Car,
  'pool-pump': WavesLadder,
  dishwasher: Utensils,
  'washing-machine': WashingMachine,
  other: Plug,
};
