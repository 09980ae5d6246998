import type { ScenarioIcon } from '@home-energy/core/api/scenarios';
import type { LucideIcon } from 'lucide-react-native';
import Bed from 'lucide-react-native/icons/bed';
import Blinds from 'lucide-react-native/icons/blinds';
import Coffee from 'lucide-react-native/icons/coffee';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import House from 'lucide-react-native/icons/house';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Moon from 'lucide-react-native/icons/moon';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Play from 'lucide-react-native/icons/play';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Tv from 'lucide-react-native/icons/tv';
import Utensils from 'lucide-react-native/icons/utensils';

export const SCENARIO_GLYPHS: Record<ScenarioIcon, LucideIcon> = {
  play: Play,
  sunrise: Sunrise,
  sun: Sun,
  sunset: Sunset,
  moon: Moon,
  bed: Bed,
  house: House,
  'door-open': DoorOpen,
  blinds: Blinds,
  lightbulb: Lightbulb,
  flame: Flame,
  snowflake: Snowflake,
  leaf: Leaf,
  droplets: Droplets,
  coffee: Coffee,
  utensils: Utensils,
  tv: Tv,
  'party-popper': PartyPopper,
};
