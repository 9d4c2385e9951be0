import { DAY, studioInstant } from '@nabda/core/rules/time'
import type { TestClass, TestRider } from './builders'
import type { Studio } from './studio'

/** A Thursday with four classes, one of them full, and two friends of hers riding. */
export async function addBusyDay(studio: Studio, rider: TestRider) {
  const room = await studio.addRoom()
  const dana = await studio.addInstructor({ name: 'Dana', nameAr: 'دانة' })
  const layla = await studio.addInstructor({ name: 'Layla', nameAr: 'ليلى' })
  const at = (time: string, day = '2027-01-07') => ({ room, startsAt: studioInstant(day, time) })
  const express = await studio.addClass({
    ...at('12:30'),
    type: 'Express',
    typeAr: 'سريعة',
    durationMin: 30,
    instructorId: layla.id,
    playlistTitle: 'Lunch Break Pop',
  })
  const rhythm = await studio.addClass({
    ...at('17:00'),
    type: 'Rhythm',
    typeAr: 'إيقاع',
    instructorId: dana.id,
    playlistTitle: 'Khaleeji Heat',
  })
  const climb = await studio.addClass({
    ...at('18:30'),
    descriptionAr: 'ثلاث تلال طويلة بمقاومة عالية واستراحات قصيرة.',
  })
  const endurance = await studio.addClass({
    ...at('21:30'),
    type: 'Endurance',
    typeAr: 'تحمّل',
    durationMin: 60,
    instructorId: dana.id,
    playlistTitle: '2000s Throwbacks',
  })
  const sunday = await studio.addClass({
    ...at('18:30', '2027-01-10'),
    instructorId: climb.instructorId,
  })
  await studio.db
    .updateTable('bikes')
    .set({ inService: false })
    .where('id', '=', room.bikes[13].id)
    .execute()

  for (const { number } of room.bikes.filter((bike) => bike.number !== 14)) {
    const other = await studio.addRider({ credits: 5 })
    await other.book(endurance, number)
    if ([1, 2, 3, 5, 6, 11, 12, 15, 20, 23].includes(number)) await other.book(climb, number)
    if (number > 18) await other.book(express, number)
  }
  for (const [firstName, lastName, number] of [
    ['Noor', 'Karim', 8],
    ['Sara', 'Amin', 16],
  ] as const) {
    const friend = await studio.addRider({ firstName, lastName, credits: 5, shareBookings: true })
    await studio.befriend(rider, friend)
    await friend.book(climb, number)
    if (number === 8) await friend.book(rhythm, number)
  }
  return { express, rhythm, climb, endurance, sunday }
}

/** A class of two bikes, both taken. */
export async function addFullClass(
  studio: Studio,
  options: Parameters<Studio['addClass']>[0] = {},
) {
  const session: TestClass = await studio.addClass({ ...options, bikes: 2 })
  const holder = await studio.addRider({ credits: 1 })
  await (await studio.addRider({ credits: 1 })).book(session, 1)
  const held = await holder.book(session, 2)
  return { ...session, freeABike: () => holder.cancel(held, true) }
}

/** One 45-minute ride on each of the last days, named "Ride 1" for the oldest. */
export async function addHistory(studio: Studio, rider: TestRider, rides: number, named = true) {
  const room = await studio.addRoom()
  const { id: instructorId } = await studio.addInstructor()
  studio.clock.advance(-rides * DAY)
  for (let ride = 1; ride <= rides; ride++) {
    const session = await studio.addClass({
      room,
      instructorId,
      inHours: 9,
      ...(named && { type: `Ride ${ride}` }),
    })
    await rider.book(session, 7 + (ride % 4))
    studio.clock.advance(DAY)
  }
}
