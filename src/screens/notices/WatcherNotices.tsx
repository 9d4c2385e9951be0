import { useArrivingNotices } from './useArrivingNotices'
import { useCalendarUpkeep } from './useCalendar'
import { useLiveConnection } from './useLiveConnection'
import { usePermissionUpkeep } from './useNoticePermission'
import { useReminders } from './useReminders'

/** Mounted for as long as she is signed in. */
export default function WatcherNotices(): null {
  useLiveConnection()
  usePermissionUpkeep()
  useArrivingNotices()
  useReminders()
  useCalendarUpkeep()
  return null
}
