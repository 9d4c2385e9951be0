import type { Roster } from '@nabda/core/contract/studio/roster'
import { type ReactElement, type ReactNode, useState } from 'react'
import type { DeskActions, EntrySheet } from '../../components/roster/deskActions'
import FloorRoster from '../../components/roster/FloorRoster'
import ListRoster from '../../components/roster/ListRoster'
import PanesClass from '../../components/roster/PanesClass'
import { useRosterFigures } from '../../components/roster/useRosterFigures'
import { errorCode } from '../../global/apiError'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import SheetsEntry from './SheetsEntry'
import { useDeskRefusal } from './useDeskRefusal'
import type { LiveRoster } from './useLiveRoster'
import { useReturnForfeit } from './useReturnForfeit'

type Props = LiveRoster & { roster: Roster; now: number }

export default function BoardRoster({ query, roster, mark, now }: Props): ReactElement {
  const figures = useRosterFigures(roster)
  const navigation = useAppNavigation()
  const showRefusal = useDeskRefusal()
  const [sheet, setSheet] = useState<EntrySheet | null>(null)
  const [selectedId, setSelectedId] = useState<string>()
  const selectedEntry = roster.entries.find(({ id }) => id === selectedId)
  const classId = roster.class.id

  const open: DeskActions['open'] = (which, { id }) => {
    setSelectedId(id)
    setSheet(which)
  }
  const desk: DeskActions = {
    open,
    mark: (entry, status) => {
      setSheet(null)
      return mark(entry.id, { status }).catch((error: unknown) => {
        const code = errorCode(error)
        if (code === 'bike_taken' || code === 'bike_out_of_service') open('bike', entry)
        else showRefusal(error)
      })
    },
    returnForfeit: useReturnForfeit(),
    bookWalkIn: ({ riderId, bikeId }) => {
      if (riderId) navigation.navigate('WalkInBike', { classId, riderId })
      else navigation.navigate('WalkInRider', { classId, bikeId })
    },
    openProfile: (riderId) => {
      setSheet(null)
      navigation.navigate('RiderProfile', { riderId })
    },
  }

  const renderList = (header?: ReactNode): ReactElement => (
    <ListRoster query={query} roster={roster} now={now} desk={desk} header={header} />
  )
  return (
    <>
      {roster.class.status === 'cancelled' ? (
        renderList()
      ) : (
        <PanesClass
          figures={figures}
          list={renderList}
          room={<FloorRoster roster={roster} now={now} desk={desk} />}
        />
      )}
      {selectedEntry && (
        <SheetsEntry
          sheet={sheet}
          entry={selectedEntry}
          roster={roster}
          now={now}
          desk={desk}
          mark={mark}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  )
}
