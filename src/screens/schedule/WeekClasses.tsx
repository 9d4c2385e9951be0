import type { Reply } from '@nabda/core/contract'
import type { ScheduledClass } from '@nabda/core/contract/studio/schedule'
import { daysFrom, WEEK_DAYS } from '@nabda/core/rules/schedule'
import { type StudioDate, studioDateOf } from '@nabda/core/rules/time'
import { type ReactElement, useState } from 'react'
import SheetClassMenu, { type ClassAction } from '../../components/schedule/SheetClassMenu'
import { classesOn, spansRooms, type WeekProps } from '../../components/schedule/week'
import WeekGrid from '../../components/schedule/WeekGrid'
import WeekList from '../../components/schedule/WeekList'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useLayout } from '../../global/hooks/useLayout'
import { useReopenDatesMutation } from '../../redux/schedule/endpoints'
import SheetCancelClass from './SheetCancelClass'

type Props = Pick<WeekProps, 'today' | 'onAdd'> & Reply<'readSchedule'> & { from: StudioDate }

const ROOM_FOR_GRID = 760

/** A week's classes, and what can be done with each. */
export default function WeekClasses({ from, classes, closedDays, ...week }: Props): ReactElement {
  const navigation = useAppNavigation()
  const { width, textScale } = useLayout()
  const [chosen, setChosen] = useState<ScheduledClass | null>(null)
  const [cancellingId, setCancellingId] = useState<string | null>(null)
  const [reopen] = useReopenDatesMutation()
  const Week = width / textScale >= ROOM_FOR_GRID ? WeekGrid : WeekList
  const days = daysFrom(from, WEEK_DAYS).map((date) => ({
    date,
    closed: closedDays.includes(date),
    classes: classesOn(date, classes),
  }))

  function act(action: ClassAction, { id, startsAt }: ScheduledClass): void {
    setChosen(null)
    if (action === 'cancel') setCancellingId(id)
    else if (action === 'roster') navigation.navigate('Roster', { classId: id })
    else if (action === 'edit') navigation.navigate('ClassEditor', { classId: id })
    else navigation.navigate('ClassEditor', { likeId: id, date: studioDateOf(startsAt) })
  }

  return (
    <>
      <Week
        {...week}
        days={days}
        showRoom={spansRooms(classes)}
        onOpen={setChosen}
        onReopen={(date) => reopen({ body: { from: date, to: date } }).unwrap()}
      />
      <SheetClassMenu session={chosen} onChoose={act} onClose={() => setChosen(null)} />
      <SheetCancelClass
        classId={cancellingId}
        onClose={() => setCancellingId(null)}
        onDone={() => setCancellingId(null)}
      />
    </>
  )
}
