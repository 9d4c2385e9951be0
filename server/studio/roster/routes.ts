import type { rosterRoutes } from '@nabda/core/contract/studio/roster'
import type { Area } from '../../area'
import { markAttendance } from './attendance'
import { messageClass } from './messageClass'
import { reseatRider } from './reseatRider'
import { readRoster } from './roster'
import { cancelForRider, returnForfeitAtDesk } from './settle'
import { editPlaylist, listTaughtClasses, readTaughtRoster } from './teaching'
import { bookWalkIn, checkWalkIn } from './walkIn'

export const rosterArea: Area<typeof rosterRoutes> = {
  handlers: {
    readRoster: (call, { params }) => readRoster(call, params.id),
    markAttendance,
    checkWalkIn,
    bookWalkIn,
    reseatRider,
    cancelForRider,
    returnForfeit: returnForfeitAtDesk,
    messageClass,
    listTaughtClasses,
    readTaughtRoster,
    editPlaylist,
  },
}
