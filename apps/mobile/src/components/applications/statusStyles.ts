import type { DisplayStatus, AttendanceStatus } from '@lucarne/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { Tone } from '@/components/ui/tones';

export interface StatusStyle {
  tone: Tone;
  icon: LucideIcon;
}

export const STATUS_STYLES: Record<DisplayStatus, StatusStyle> = {
  submitted: { tone: 'info', icon: Send },
  in_review: { tone: 'warning', icon: Eye },
  shortlisted: { tone: 'tertiary', icon: Star },
  accepted: { tone: 'success', icon: CircleCheck },
  rejected: { tone: 'error', icon: CircleX },
  withdrawn: { tone: 'neutral', icon: Undo2 },
  called_back: { tone: 'success', icon: Trophy },
  not_retained: { tone: 'neutral', icon: Flag },
  removed: { tone: 'error', icon: ShieldAlert },
  cancelled: { tone: 'error', icon: Ban },
  closed_undecided: { tone: 'neutral', icon: Lock },
  ended: { tone: 'neutral', icon: Flag },
  ended_undecided: { tone: 'neutral', icon: Flag },
  club_unavailable: { tone: 'neutral', icon: EyeOff },
};

export const CHANGE_STYLE: StatusStyle = { tone: 'warning', icon: CalendarClock };

export const ATTENDANCE_STYLES: Record<AttendanceStatus, StatusStyle> = {
  confirmed: { tone: 'success', icon: CalendarCheck },
  declined: { tone: 'neutral', icon: CalendarX },
};
