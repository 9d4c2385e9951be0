import type { NoticeKind } from '@nabda/core/contract/notices'
import type { LucideIcon } from 'lucide-react-native'
import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import Bell from 'lucide-react-native/icons/bell'
import Bike from 'lucide-react-native/icons/bike'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import Hourglass from 'lucide-react-native/icons/hourglass'
import MessageSquare from 'lucide-react-native/icons/message-square'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import Users from 'lucide-react-native/icons/users'
import Wallet from 'lucide-react-native/icons/wallet'

const icons: [LucideIcon, NoticeKind[]][] = [
  [AlarmClock, ['reminder']],
  [Bike, ['bike_changed', 'bike_lost']],
  [CalendarCheck, ['waitlist_booked', 'booked_by_staff']],
  [CalendarClock, ['class_changed', 'waitlist_class_changed']],
  [CalendarX, ['class_cancelled', 'cancelled_by_staff']],
  [Hourglass, ['waitlist_skipped', 'waitlist_ended']],
  [MessageSquare, ['class_message']],
  [ReceiptText, ['order_refunded', 'order_reinstated']],
  [Users, ['friend_request', 'friend_accepted', 'invite']],
  [Wallet, ['credits_adjusted', 'credits_expiring', 'forfeit_returned']],
]

export function iconOf(kind: NoticeKind): LucideIcon {
  return icons.find(([, kinds]) => kinds.includes(kind))?.[0] ?? Bell
}
