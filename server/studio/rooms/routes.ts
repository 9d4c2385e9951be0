import type { roomRoutes } from '@nabda/core/contract/studio/rooms'
import type { Area } from '../../area'
import { committing, previewing } from '../schedule/change'
import { createRoom, listRooms, retireRoom, saveRoom } from './layout'
import { setBikeService } from './service'

export const roomArea: Area<typeof roomRoutes> = {
  handlers: {
    listRooms,
    createRoom: committing(createRoom),
    saveRoom: committing(saveRoom),
    previewSaveRoom: previewing(saveRoom),
    retireRoom: committing(retireRoom),
    setBikeService: committing(setBikeService),
    previewSetBikeService: previewing(setBikeService),
  },
}
