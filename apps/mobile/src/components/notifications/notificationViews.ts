import type { NotificationType } from '@lucarne/contracts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Ban from 'lucide-react-native/icons/ban';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import VideoOff from 'lucide-react-native/icons/video-off';

import {
  ATTENDANCE_STYLES,
  STATUS_STYLES,
  type StatusStyle,
} from '@/components/applications/statusStyles';
import type { useAppNavigation } from '@/navigation/useAppNavigation';

export interface NotificationView extends StatusStyle {
  /** The default is the screen of the application, connection, opportunity or video. */
  openScreen?: (navigation: ReturnType<typeof useAppNavigation>) => void;
}

const openVerification: NotificationView['openScreen'] = (navigation) =>
  navigation.push('Verification');

export const NOTIFICATION_VIEWS: Record<NotificationType, NotificationView> = {
  application_status_changed: STATUS_STYLES.submitted,
  announcement_received: { tone: 'info', icon: Megaphone },
  arrival_time_changed: { tone: 'warning', icon: Clock },
  trial_reminder: { tone: 'success', icon: Ticket },
  outcome_received: { tone: 'info', icon: ClipboardCheck },
  opportunity_changed: { tone: 'warning', icon: CalendarClock },
  opportunity_cancelled: { tone: 'error', icon: Ban },
  opportunity_matched: { tone: 'info', icon: BellRing },
  opportunity_invitation: { tone: 'success', icon: MailPlus },
  opportunity_ended: { tone: 'warning', icon: Flag },
  place_released: ATTENDANCE_STYLES.declined,
  applied_opportunity_removed: STATUS_STYLES.removed,
  profile_removed: STATUS_STYLES.removed,
  video_removed: STATUS_STYLES.removed,
  opportunity_removed: STATUS_STYLES.removed,
  message_removed: STATUS_STYLES.removed,
  application_removed: STATUS_STYLES.removed,
  contact_suspended: STATUS_STYLES.removed,
  video_failed: { tone: 'error', icon: VideoOff },
  application_submitted: STATUS_STYLES.submitted,
  application_withdrawn: STATUS_STYLES.withdrawn,
  attendance_confirmed: ATTENDANCE_STYLES.confirmed,
  attendance_declined: ATTENDANCE_STYLES.declined,
  connection_requested: {
    tone: 'info',
    icon: UserRoundPlus,
    openScreen: (navigation) => navigation.push('Network', { tab: 'incoming' }),
  },
  connection_accepted: { tone: 'success', icon: UserRoundCheck },
  verification_approved: { tone: 'success', icon: BadgeCheck, openScreen: openVerification },
  verification_refused: { tone: 'error', icon: BadgeX, openScreen: openVerification },
  verification_revoked: { tone: 'error', icon: BadgeX, openScreen: openVerification },
  message_received: { tone: 'info', icon: MessageSquare },
};
