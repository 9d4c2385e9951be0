import type { Attendance, Roster } from '@nabda/core/contract/studio/roster'
import { useState } from 'react'
import { dataToShow, type Query } from '../../global/query'
import { useMarkAttendanceMutation, useReadRosterQuery } from '../../redux/roster/endpoints'

type Change = { status: Attendance; bikeId?: string }
type Mark = { id: string; change: Change; savedAt: number }

export type LiveRoster = {
  query: Query<Roster>
  roster: Roster | undefined
  mark: (bookingId: string, change: Change) => Promise<void>
}

/**
 * The roster with the desk's marks on it at once. A mark stays laid over it until a reading begun
 * after the save has arrived, since refreshes that were already under way still lack it.
 */
export function useLiveRoster(classId: string): LiveRoster {
  const query = useReadRosterQuery({ params: { id: classId } })
  const [markAttendance] = useMarkAttendanceMutation()
  const [marks, setMarks] = useState<Mark[]>([])

  const readAt = query.isFetching || query.isError ? 0 : (query.startedTimeStamp ?? 0)
  const unread = marks.filter(({ savedAt }) => savedAt > readAt)
  if (unread.length < marks.length) setMarks(unread)

  async function mark(id: string, change: Change): Promise<void> {
    const own = { id, change, savedAt: Infinity }
    setMarks((all) => [own, ...all.filter((other) => other.id !== id)])
    try {
      await markAttendance({ params: { id }, body: change }).unwrap()
    } catch (error) {
      setMarks((all) => all.filter((other) => other !== own))
      throw error
    }
    const saved = { ...own, savedAt: Date.now() }
    setMarks((all) => all.map((other) => (other === own ? saved : other)))
  }

  const data = dataToShow(query)
  const entries = (data?.entries ?? []).map((entry) => ({
    ...entry,
    ...unread.find(({ id }) => id === entry.id)?.change,
  }))
  return { query, roster: data && { ...data, entries }, mark }
}
