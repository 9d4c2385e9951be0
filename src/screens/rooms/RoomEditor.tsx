import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScreenProps } from '../../global/routes'
import { useListRoomsQuery } from '../../redux/rooms/endpoints'
import ScreenAwaiting from '../studio/ScreenAwaiting'
import { useFirstFresh } from '../studio/useFirstFresh'
import RoomForm from './RoomForm'

export default function RoomEditor({ route }: ScreenProps<'RoomEditor'>): ReactElement {
  const { t } = useTranslation()
  const query = useListRoomsQuery()
  const loaded = useFirstFresh(query)
  const room = loaded?.rooms.find(({ id }) => id === route.params.roomId)
  if (!room)
    return <ScreenAwaiting title={t('rooms.edit')} query={query} isGone={Boolean(loaded)} />
  return <RoomForm room={room} />
}
