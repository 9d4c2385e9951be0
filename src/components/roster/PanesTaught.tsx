import type { TaughtRoster } from '@nabda/core/contract/studio/teaching'
import Bike from 'lucide-react-native/icons/bike'
import Music from 'lucide-react-native/icons/music'
import Star from 'lucide-react-native/icons/star'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import type { Query } from '../../global/query'
import Divider from '../common/Divider'
import List from '../common/List'
import Row from '../common/Row'
import StateEmpty from '../common/StateEmpty'
import Tag from '../common/Tag'
import { useRiderName } from '../riders/useRiderName'
import FloorClass, { type Dressing } from './FloorClass'
import { formatBikeCaption } from './formatBikeCaption'
import PanesClass from './PanesClass'
import RowSeat from './RowSeat'
import type { FloorBike } from './seats'

type Props = { query: Query; roster: TaughtRoster; onEditPlaylist?: () => void }

export default function PanesTaught({ query, roster, onEditPlaylist }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const nameOf = useRiderName()
  const { riders, class: session } = roster
  const count = riders.filter(({ firstRide }) => firstRide).length

  function dress({ id }: FloorBike): Dressing {
    const rider = riders.find(({ bikeId }) => bikeId === id)
    if (!rider) return {}
    const caption = formatBikeCaption(rider, riders)
    return rider.firstRide
      ? { caption, spoken: [nameOf(rider), t('roster.firstRide')], look: 'tinted', badge: Star }
      : { caption, spoken: [nameOf(rider)], look: 'outlined' }
  }

  return (
    <PanesClass
      figures={[
        { value: String(riders.length), label: t('roster.teaching.booked') },
        { value: String(count), label: t('roster.figures.firstRides', { count }) },
      ]}
      room={<FloorClass floor={roster} dress={dress} />}
      list={(header) => (
        <List
          query={query}
          items={riders}
          keyOf={({ bikeId }) => bikeId}
          header={
            <>
              {header}
              <Row
                icon={Music}
                title={session.playlistTitle || t('roster.teaching.noPlaylist')}
                detail={format.join(...session.playlistTags)}
                value={onEditPlaylist && t('common.edit')}
                onPress={onEditPlaylist}
              />
              <Divider />
            </>
          }
          renderItem={({ bikeNumber: number, firstRide, ...rider }) => (
            <RowSeat
              number={number}
              spokenNumber={t('common.bike', { number })}
              name={nameOf(rider)}>
              {firstRide && <Tag tone="accent" label={t('roster.firstRide')} />}
            </RowSeat>
          )}
          empty={
            <StateEmpty
              icon={Bike}
              title={t('roster.empty.title')}
              message={t('roster.empty.message')}
            />
          }
        />
      )}
    />
  )
}
