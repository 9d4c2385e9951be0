import type { Roster } from '@nabda/core/contract/studio/roster'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { DeskActions, EntrySheet } from '../../components/roster/deskActions'
import FloorRoster from '../../components/roster/FloorRoster'
import ListRoster from '../../components/roster/ListRoster'
import PanesClass from '../../components/roster/PanesClass'
import { freeBikesIn, ridingIn } from '../../components/roster/seats'
import { errorCode } from '../../global/apiError'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import SheetsEntry from './SheetsEntry'
import { useDeskRefusal } from './useDeskRefusal'
import type { LiveRoster } from './useLiveRoster'
import { useReturnForfeit } from './useReturnForfeit'

type Props = LiveRoster & { roster: Roster; now: number }

export default function BoardRoster({ query, roster, mark, now }: Props): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const showRefusal = useDeskRefusal()
  const [sheet, setSheet] = useState<EntrySheet | null>(null)
  const [chosenId, setChosenId] = useState<string>()
  const chosen = roster.entries.find(({ id }) => id === chosenId)
  const classId = roster.class.id

  const open: DeskActions['open'] = (which, { id }) => {
    setChosenId(id)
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

  const riding = ridingIn(roster)
  const present = riding.filter(({ status }) => status === 'attended').length
  const free = freeBikesIn(roster).length
  const waiting = roster.waitlist.length
  const counts = [
    ['firstRides', riding.filter(({ rideNumber }) => rideNumber === 1).length],
    free === 0 && waiting > 0 ? (['waiting', waiting] as const) : (['free', free] as const),
  ] as const
  return (
    <>
      <PanesClass
        figures={[
          {
            value: t('roster.figures.of', { present, booked: riding.length }),
            label: t('roster.figures.checkedIn'),
          },
          ...counts.map(([name, count]) => ({
            value: String(count),
            label: t(`roster.figures.${name}`, { count }),
          })),
        ]}
        list={(header) => (
          <ListRoster query={query} roster={roster} now={now} desk={desk} header={header} />
        )}
        room={<FloorRoster roster={roster} now={now} desk={desk} />}
      />
      {chosen && (
        <SheetsEntry
          sheet={sheet}
          entry={chosen}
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
