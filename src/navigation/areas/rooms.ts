import type { Screens } from '../../global/routes'
import RoomEditor from '../../screens/rooms/RoomEditor'
import RoomNew from '../../screens/rooms/RoomNew'
import Rooms from '../../screens/rooms/Rooms'

export type RoomsParams = {
  Rooms: { roomId: string } | undefined
  RoomNew: undefined
  RoomEditor: { roomId: string }
}

export const roomsScreens: Screens<RoomsParams> = { Rooms, RoomNew, RoomEditor }
