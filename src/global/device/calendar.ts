import { toIso } from '@nabda/core/rules/time'
import { Platform } from 'react-native'
import CalendarEvents from 'react-native-calendar-events'
import type { Calendar } from '../services/phone'

export const calendar: Calendar = {
  requestPermission: async () => (await CalendarEvents.requestPermissions()) === 'authorized',
  async save({ title, startsAt, endsAt, location, notes }, entryId) {
    // She may have deleted the entry herself, and the library would then save nothing.
    const existing = entryId ? await CalendarEvents.findEventById(entryId) : null
    return CalendarEvents.saveEvent(title, {
      ...(existing ? { id: entryId } : await chooseCalendar()),
      // Both platforms read only UTC with milliseconds.
      startDate: toIso(startsAt),
      endDate: toIso(endsAt),
      location,
      notes,
      description: notes,
    })
  },
  async remove(entryId) {
    if (await CalendarEvents.findEventById(entryId)) await CalendarEvents.removeEvent(entryId)
  },
}

/** iOS has a default calendar. On Android the library writes to calendar 1, whatever that is. */
async function chooseCalendar(): Promise<{ calendarId?: string }> {
  if (Platform.OS === 'ios') return {}
  const writable = (await CalendarEvents.findCalendars()).filter((each) => each.allowsModifications)
  const chosen = writable.find((each) => each.isPrimary) ?? writable[0]
  if (!chosen) throw new Error('The phone has no calendar that can be written to')
  return { calendarId: chosen.id }
}
