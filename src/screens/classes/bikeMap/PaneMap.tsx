import type { BikeMap } from '@nabda/core/contract/classes'
import type { ReactElement } from 'react'
import FrameMap from '../../../components/bikeMap/FrameMap'
import LegendStates from '../../../components/bikeMap/LegendStates'
import type { Purpose } from '../../../components/bikeMap/purpose'
import SheetFreeBikes from '../../../components/bikeMap/SheetFreeBikes'
import { useDrawnBikes } from '../../../components/bikeMap/useDrawnBikes'
import RoomMap from '../../../components/room/RoomMap'
import { useFormat } from '../../../global/hooks/useFormat'
import { useUser } from '../../../redux/session/useUser'
import FootMap from './FootMap'
import { useBikeChoice, type Wish } from './useBikeChoice'
import { useConfirm } from './useConfirm'
import { useObstacle } from './useObstacle'

type Props = {
  map: BikeMap
  purpose: Purpose
  wish: Wish
  /** It has come from the server since the screen opened. */
  fresh: boolean
  refreshing: boolean
  scrolls: boolean
  listSheet: { visible: boolean; onClose: () => void }
}

export default function PaneMap(props: Props): ReactElement {
  const { map, purpose, wish, fresh, refreshing, scrolls, listSheet } = props
  const format = useFormat()
  const { favouriteBikeIds: favouriteIds } = useUser()
  const { picked, lost, pick, lose } = useBikeChoice(map, fresh, wish, favouriteIds)
  const confirming = useConfirm(map, lose)
  const obstacle = useObstacle(map.class, purpose)

  // Until her attempt is answered, the bike that the live map shows as taken may be taken by her.
  const waiting = confirming.sending || confirming.unanswered !== null
  const barred = obstacle !== null && obstacle !== 'waiver_required'
  const chosen = waiting || (picked?.state === 'free' && !barred) ? picked : undefined
  const bikes = useDrawnBikes(map, {
    selectedId: chosen?.id,
    favouriteIds,
    locked: waiting || barred,
  })
  return (
    <FrameMap
      scrolls={scrolls}
      room={
        <>
          <LegendStates />
          <RoomMap
            room={map.room}
            bikes={bikes}
            podiumName={format.pick(map.class.instructor, 'name')}
            height={scrolls ? 'content' : 'grow'}
            onPressBike={pick}
          />
        </>
      }>
      <FootMap
        map={map}
        purpose={purpose}
        chosen={chosen}
        obstacle={waiting ? null : (obstacle ?? lost)}
        refreshing={refreshing}
        {...confirming}
      />
      <SheetFreeBikes {...listSheet} map={map} favouriteIds={favouriteIds} onSelect={pick} />
    </FrameMap>
  )
}
