import { api, type TagType } from '../api/api'
import { read, write } from '../api/endpoints'

const ofClass = {
  tags: ({ params }: { params: { id: string } }) => [{ type: 'Roster' as TagType, id: params.id }],
}

// Staff ride too, so the booking may be her own.
const changesSeat = {
  tags: ['Roster', 'Riders', 'Schedule', 'Classes', 'Bookings', 'Wallet'],
} as const

const rosterApi = api.injectEndpoints({
  endpoints: (build) => ({
    readRoster: read(build, 'readRoster', ofClass),
    checkWalkIn: read(build, 'checkWalkIn', { tags: ['Riders', 'Studio'] }),
    markAttendance: write(build, 'markAttendance', { tags: ['Roster', 'Riders', 'Schedule'] }),
    bookWalkIn: write(build, 'bookWalkIn', changesSeat),
    reseatRider: write(build, 'reseatRider', changesSeat),
    cancelForRider: write(build, 'cancelForRider', changesSeat),
    returnForfeit: write(build, 'returnForfeit', changesSeat),
    messageClass: write(build, 'messageClass'),
    listTaughtClasses: read(build, 'listTaughtClasses', { tags: ['Roster', 'Schedule'] }),
    readTaughtRoster: read(build, 'readTaughtRoster', ofClass),
    editPlaylist: write(build, 'editPlaylist', { tags: ['Roster', 'Classes'] }),
  }),
})

export const {
  useReadRosterQuery,
  useCheckWalkInQuery,
  useMarkAttendanceMutation,
  useBookWalkInMutation,
  useReseatRiderMutation,
  useCancelForRiderMutation,
  useReturnForfeitMutation,
  useMessageClassMutation,
  useListTaughtClassesQuery,
  useReadTaughtRosterQuery,
  useEditPlaylistMutation,
} = rosterApi
