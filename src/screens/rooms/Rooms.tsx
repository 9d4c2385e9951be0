import Bike from 'lucide-react-native/icons/bike'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import ButtonIcon from '../../components/common/ButtonIcon'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import TabStrip from '../../components/common/TabStrip'
import { dataToShow } from '../../global/query'
import type { ScreenProps } from '../../global/routes'
import { useListRoomsQuery } from '../../redux/rooms/endpoints'
import RoomBikes from './RoomBikes'

export default function Rooms({ navigation, route }: ScreenProps<'Rooms'>): ReactElement {
  const { t } = useTranslation()
  const query = useListRoomsQuery()
  const rooms = dataToShow(query)?.rooms ?? []
  const room = rooms.find(({ id }) => id === route.params?.roomId) ?? rooms[0]
  const add = { label: t('rooms.add'), onPress: () => navigation.navigate('RoomNew') }
  const frame = { title: t('studio.menu.Rooms'), query }

  if (!room) {
    return (
      <Screen {...frame} body="flush">
        <Loaded query={query}>
          {() => (
            <StateEmpty
              icon={Bike}
              title={t('rooms.empty')}
              message={t('studio.opening.room.detail')}
              action={add}
            />
          )}
        </Loaded>
      </Screen>
    )
  }
  const tabs = rooms.map(({ id, name }) => ({ value: id, label: name }))
  return (
    <RoomBikes
      {...frame}
      room={room}
      subtitle={tabs.length === 1 ? room.name : undefined}
      actions={<ButtonIcon icon={Plus} {...add} />}
      tabs={
        tabs.length > 1 && (
          <TabStrip
            tabs={tabs}
            value={room.id}
            onChange={(roomId) => navigation.setParams({ roomId })}
          />
        )
      }
      footer={
        <Button
          label={t('rooms.edit')}
          onPress={() => navigation.navigate('RoomEditor', { roomId: room.id })}
        />
      }
    />
  )
}
