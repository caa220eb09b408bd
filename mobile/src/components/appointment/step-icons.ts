import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Footprints from 'lucide-react-native/icons/footprints';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { Step } from '@/src/lib/appointment-steps';

export const STEP_ICONS: Record<Step, LucideIcon> = {
  confirm: CircleCheck,
  checkIn: UserCheck,
  charge: Banknote,
  chargeAgain: Banknote,
  remind: BellRing,
  reschedule: CalendarClock,
  noShow: UserX,
  bookAgain: CalendarPlus,
  walkIn: Footprints,
  cancel: CircleX,
  undoCheckIn: Undo2,
  undoNoShow: Undo2,
  undoCharge: Undo2,
};
