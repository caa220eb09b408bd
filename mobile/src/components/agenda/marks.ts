import type { Status } from '@barbershop/rules/records';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import { STATUS_TONES, type Tone } from '@/src/constants/theme';

export type Standing = Status | 'conflict';

/** Colour never stands alone. Plain "booked" is the one block without a sign. */
export const STANDING_ICONS: Record<Standing, LucideIcon | undefined> = {
  booked: undefined,
  confirmed: Check,
  checked_in: Scissors,
  completed: CheckCheck,
  no_show: UserX,
  cancelled: Ban,
  conflict: TriangleAlert,
};

export const MARK_ICONS = { text: MessageSquareOff, unsynced: CloudOff };

export const toneOf = (standing: Standing): Tone =>
  standing === 'conflict' ? 'bad' : STATUS_TONES[standing];
