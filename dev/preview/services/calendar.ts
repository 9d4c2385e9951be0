import ical from 'ical-generator'
import type { Calendar, CalendarEntry } from '../../../src/global/services/phone'
import { createSetting } from '../setting'
import { calendarAllowed } from '../settings'
import { files } from './files'

const entries = createSetting<Record<string, CalendarEntry | undefined>>('calendarEntries', {})

/** Downloads an .ics file. A rewritten entry keeps its UID, so importing it replaces the old one. */
export const calendar: Calendar = {
  requestPermission: () => Promise.resolve(calendarAllowed.get()),
  async save(entry, id = crypto.randomUUID()) {
    const { title, startsAt, endsAt, location, notes } = entry
    const sequence = Math.floor(Date.now() / 1000)
    const event = {
      id,
      sequence,
      summary: title,
      start: startsAt,
      end: endsAt,
      location,
      description: notes,
    }
    const bytes = new TextEncoder().encode(ical({ events: [event] }).toString())
    entries.set({ ...entries.get(), [id]: entry })
    await files.save({ name: 'nabda-ride.ics', mediaType: 'text/calendar', bytes })
    return id
  },
  remove: (id) => Promise.resolve(entries.set({ ...entries.get(), [id]: undefined })),
}
