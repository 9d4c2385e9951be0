import type { Roster, RosterEntry } from '@nabda/core/contract/studio/roster'
import { canMarkNoShow } from '@nabda/core/rules/attendance'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Query } from '../../global/query'
import List from '../common/List'
import SectionTitle from '../common/SectionTitle'
import { useRiderName } from '../riders/useRiderName'
import type { DeskActions } from './deskActions'
import RowEntry from './RowEntry'
import RowWaiting from './RowWaiting'
import { takesWalkIns } from './seats'
import StateEmptyRoster from './StateEmptyRoster'

type Props = { query: Query; roster: Roster; now: number; desk: DeskActions; header?: ReactNode }

export default function ListRoster({ query, roster, now, desk, header }: Props): ReactElement {
  const { t } = useTranslation()
  const nameOf = useRiderName()
  const { entries, waitlist } = roster
  // Those still expected come first as of when the list opened, so no row moves under a thumb.
  const [arrived] = useState(
    () => new Set(entries.filter(({ status }) => status !== 'booked').map(({ id }) => id)),
  )
  const inOrder = [...entries].sort(
    (a, b) =>
      Number(arrived.has(a.id)) - Number(arrived.has(b.id)) ||
      nameOf(a.rider).localeCompare(nameOf(b.rider)),
  )
  const lateCancels = inOrder.filter(({ status }) => status === 'late_cancelled')
  const noShowsOpen = canMarkNoShow(roster.class.startsAt, now)
  const bookable = takesWalkIns(roster, now)
  const rowFor = (entry: RosterEntry): ReactElement => (
    <RowEntry key={entry.id} entry={entry} noShowsOpen={noShowsOpen} desk={desk} />
  )
  return (
    <List
      query={query}
      header={header}
      items={inOrder.filter(({ status }) => status !== 'late_cancelled')}
      keyOf={({ id }) => id}
      renderItem={rowFor}
      empty={
        <StateEmptyRoster roster={roster} now={now} onBookWalkIn={() => desk.bookWalkIn({})} />
      }
      footer={
        <>
          {waitlist.length > 0 && <SectionTitle inset title={t('roster.waitlist')} />}
          {waitlist.map((rider) => (
            <RowWaiting
              key={rider.userId}
              rider={rider}
              bookable={bookable}
              onPress={desk.openProfile}
              onBook={(riderId) => desk.bookWalkIn({ riderId })}
            />
          ))}
          {lateCancels.length > 0 && <SectionTitle inset title={t('roster.lateCancels')} />}
          {lateCancels.map(rowFor)}
        </>
      }
    />
  )
}
