import { useListBookingsQuery } from '../../redux/bookings/endpoints'
import { useReadStudioInfoQuery } from '../../redux/session/endpoints'

/** Keeps her bookings and the studio's rules on the phone, whichever screens she opens. */
export default function WatcherClasses(): null {
  useListBookingsQuery()
  useReadStudioInfoQuery()
  return null
}
