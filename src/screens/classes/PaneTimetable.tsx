import type { TimetableClass } from '@nabda/core/contract/classes'
import { endOf, isBefore, type StudioDate, studioDateOf } from '@nabda/core/rules/time'
import { type ReactElement, useState } from 'react'
import ActionClass from '../../components/classes/ActionClass'
import BarDay from '../../components/classes/BarDay'
import { countOf, noFilters, passes } from '../../components/classes/filters'
import RowClass from '../../components/classes/RowClass'
import SheetFilters from '../../components/classes/SheetFilters'
import { standingWith } from '../../components/classes/standing'
import StateNoClasses from '../../components/classes/StateNoClasses'
import StripDays from '../../components/classes/StripDays'
import List from '../../components/common/List'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useLayout } from '../../global/hooks/useLayout'
import { useNow } from '../../global/hooks/useNow'
import type { Timetable } from '../../redux/classes/useTimetable'
import SheetJoinWaitlist from '../waitlist/SheetJoinWaitlist'
import { useClassAction } from './useClassAction'

type Props = Timetable & { moveBookingId?: string; initialDay?: StudioDate }

function dayOf({ startsAt }: TimetableClass): StudioDate {
  return studioDateOf(startsAt)
}

/** The days and their classes, for booking or for moving a booking. */
export default function PaneTimetable(props: Props): ReactElement {
  const { days, query, moveBookingId, initialDay } = props
  const navigation = useAppNavigation()
  const { cramped } = useLayout()
  const now = useNow()
  const { act, joinSheet } = useClassAction(moveBookingId)
  const [picked, setPicked] = useState(initialDay)
  const [filters, setFilters] = useState(noFilters)
  const [filtering, setFiltering] = useState(false)

  const classes = query.data?.classes.filter((session) => isBefore(now, endOf(session))) ?? []
  const passing = classes.filter((session) => passes(session, filters))
  // Once today's last class is over, it opens on the next day that has one.
  const openingDay = classes.map(dayOf).find((other) => other >= days.from) ?? days.from
  const day = picked && picked >= days.from && picked <= days.to ? picked : openingDay
  const unfilteredCause = day === days.from ? 'today' : 'day'
  const emptyCause = countOf(filters) > 0 ? 'filtered' : unfilteredCause
  const bar = (
    <BarDay day={day} filterCount={countOf(filters)} onFilter={() => setFiltering(true)} />
  )

  function renderClass(session: TimetableClass): ReactElement {
    const standing = standingWith(session, now)
    return (
      <RowClass
        session={session}
        onOpen={() => navigation.navigate('ClassDetail', { classId: session.id, moveBookingId })}
        action={
          <ActionClass
            session={session}
            standing={standing}
            moving={moveBookingId !== undefined}
            onPress={() => act(session, standing)}
          />
        }
      />
    )
  }

  return (
    <>
      {!cramped && bar}
      <StripDays
        days={days}
        value={day}
        marked={classes.filter(({ myBooking }) => myBooking).map(dayOf)}
        onChange={setPicked}
      />
      <List
        key={day}
        query={query}
        header={cramped && bar}
        items={passing.filter((session) => dayOf(session) === day)}
        keyOf={({ id }) => id}
        renderItem={renderClass}
        empty={
          <StateNoClasses
            cause={classes.length === 0 ? 'timetable' : emptyCause}
            next={passing.find((session) => dayOf(session) > day)}
            onGoTo={setPicked}
            onClearFilters={() => setFilters(noFilters)}
          />
        }
      />
      <SheetFilters
        visible={filtering}
        classes={classes}
        value={filters}
        onChange={setFilters}
        onClose={() => setFiltering(false)}
      />
      <SheetJoinWaitlist {...joinSheet} />
    </>
  )
}
