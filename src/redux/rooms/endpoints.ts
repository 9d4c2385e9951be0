import { api } from '../api/api'
import { read, write } from '../api/endpoints'
import { changesStudio } from '../schedule/endpoints'

const roomsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listRooms: read(build, 'listRooms', { tags: ['Rooms'] }),
    createRoom: write(build, 'createRoom', changesStudio),
    saveRoom: write(build, 'saveRoom', changesStudio),
    retireRoom: write(build, 'retireRoom', changesStudio),
    setBikeService: write(build, 'setBikeService', changesStudio),
    previewSaveRoom: read(build, 'previewSaveRoom'),
    previewSetBikeService: read(build, 'previewSetBikeService'),
  }),
})

export const {
  useListRoomsQuery,
  useCreateRoomMutation,
  useSaveRoomMutation,
  useRetireRoomMutation,
  useSetBikeServiceMutation,
  useLazyPreviewSaveRoomQuery,
  usePreviewSaveRoomQuery,
  usePreviewSetBikeServiceQuery,
} = roomsApi
