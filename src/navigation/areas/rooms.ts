import type { Screens } from '../../global/routes'
import Rooms from '../../screens/rooms/Rooms'

export type RoomsParams = {
  Rooms: undefined
}

export const roomsScreens: Screens<RoomsParams> = { Rooms }
