import ListIcon from 'lucide-react-native/icons/list'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import FrameMap from '../../components/bikeMap/FrameMap'
import RoomLoading from '../../components/bikeMap/RoomLoading'
import Button from '../../components/common/Button'
import ButtonIcon from '../../components/common/ButtonIcon'
import OnDark from '../../components/common/OnDark'
import Screen from '../../components/common/Screen'
import StateError from '../../components/common/StateError'
import { useFormat } from '../../global/hooks/useFormat'
import { useLayout } from '../../global/hooks/useLayout'
import type { ScreenProps } from '../../global/routes'
import { useBikeMap } from '../../redux/classes/useBikeMap'
import PaneMap from './bikeMap/PaneMap'
import { usePurpose } from './bikeMap/usePurpose'

/** With less height than this for the size of its text, the screen scrolls. */
const LEAST_FIXED_HEIGHT = 560

export default function BikeMap({ route: { params } }: ScreenProps<'BikeMap'>): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { height, textScale } = useLayout()
  const [isListOpen, setListOpen] = useState(false)
  const { query, map, session, isFresh } = useBikeMap(params.classId)
  const purpose = usePurpose(session, params.moveBookingId)
  const scrolls = height / textScale < LEAST_FIXED_HEIGHT
  return (
    <OnDark>
      <Screen
        title={t(`classes.map.title.${purpose.kind}`)}
        subtitle={
          session &&
          format.join(
            format.pick(session, 'type'),
            format.zoned(format.dayTime(session.startsAt)),
            format.pick(session.instructor, 'name'),
          )
        }
        actions={
          map && (
            <ButtonIcon
              icon={ListIcon}
              label={t('classes.map.list.open')}
              onPress={() => setListOpen(true)}
            />
          )
        }
        query={query}
        body="fixed">
        {map ? (
          <PaneMap
            key={[params.classId, params.nearFriendId].join()}
            map={map}
            purpose={purpose}
            wish={params}
            fresh={isFresh}
            refreshing={query.isFetching}
            scrolls={scrolls}
            listSheet={{ visible: isListOpen, onClose: () => setListOpen(false) }}
          />
        ) : (
          <FrameMap
            scrolls={scrolls}
            room={
              query.error ? (
                <StateError error={query.error} onRetry={query.refetch} />
              ) : (
                <RoomLoading />
              )
            }>
            <Button
              disabled
              needsNetwork
              label={t('classes.map.confirm')}
              onPress={() => undefined}
            />
          </FrameMap>
        )}
      </Screen>
    </OnDark>
  )
}
