import { daysFrom } from '@nabda/core/rules/schedule'
import { studioInstant } from '@nabda/core/rules/time'
import type { Studio } from './studio'

const slots = [
  ['06:30', 'Sunrise', 'شروق', 45],
  ['09:30', 'Rhythm', 'إيقاع', 45],
  ['11:00', 'Foundations', 'أساسيات', 45],
  ['12:30', 'Express', 'سريعة', 30],
  ['17:00', 'Rhythm', 'إيقاع', 45],
  ['18:30', 'Climb', 'صعود', 45],
  ['20:00', 'Endurance', 'تحمّل', 60],
] as const

const CLASSES_A_DAY = [7, 7, 7, 7, 7, 4, 6]

/** A manager, and a room with 45 classes in the week of the tests' Thursday. */
export async function addBusyWeek(studio: Studio) {
  const staff = await studio.addRider({ role: 'staff', firstName: 'Huda' })
  const room = await studio.addRoom()
  const team = [
    await studio.addInstructor(),
    await studio.addInstructor({ name: 'Dana', nameAr: 'دانة' }),
    await studio.addInstructor({ name: 'Layla', nameAr: 'ليلى' }),
  ]
  const days = []
  for (const [weekday, date] of daysFrom('2027-01-03', 7).entries()) {
    const classes = slots
      .slice(0, CLASSES_A_DAY[weekday])
      .map(([time, type, typeAr, durationMin], index) => {
        const instructorId = team[(weekday + index) % team.length].id
        return studio.addClass({
          room,
          instructorId,
          type,
          typeAr,
          durationMin,
          startsAt: studioInstant(date, time),
        })
      })
    days.push(await Promise.all(classes))
  }
  return { staff, room, team, today: days[4], tomorrow: days[5] }
}
