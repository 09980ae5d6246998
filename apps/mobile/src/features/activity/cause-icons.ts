import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Luggage from 'lucide-react-native/icons/luggage';
import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';
import User from 'lucide-react-native/icons/user';
import Workflow from 'lucide-react-native/icons/workflow';

/** Keyed by the type of a command's cause or of a run's source. */
export const CAUSE_ICONS = {
  user: User,
  group: User,
  scenario: Play,
  automation: Workflow,
  routine: CalendarRange,
  away: Luggage,
  planner: CalendarClock,
  external: Pointer,
};
