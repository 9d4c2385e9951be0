import { expect, test } from 'vitest'
import { setMinutesToStart } from '../support/desk'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
const fortnight = { query: { from: '2027-01-07', to: '2027-01-20' } }

async function twoClasses() {
  const maya = await studio.addRider({ role: 'instructor' })
  const instructor = await studio.addInstructor({ userId: maya.id })
  const [hers, other] = [
    await studio.addClass({ instructorId: instructor.id }),
    await studio.addClass(),
  ]
  return { maya, hers, other }
}

test('an instructor sees only her own classes and their rosters', async () => {
  const { maya, hers, other } = await twoClasses()
  expect(await maya.call('listTaughtClasses', fortnight)).toMatchObject({
    linked: true,
    classes: [{ id: hers.id }],
  })
  expect(await maya.refusal('readTaughtRoster', { params: other })).toBe('404 not_found')
  expect(await maya.refusal('readRoster', { params: hers })).toBe('403 forbidden')

  const unlinked = await studio.addRider({ role: 'instructor' })
  expect(await unlinked.call('listTaughtClasses', fortnight)).toEqual({
    linked: false,
    classes: [],
  })
})

test('her roster holds a name, a bike and the first-ride mark, and nothing else of a rider', async () => {
  const { maya, hers } = await twoClasses()
  const rider = await studio.addRider({ credits: 7, shoeSize: 39 })
  const booking = await rider.book(hers, 7)
  const gone = await studio.addRider({ credits: 1, firstName: 'Zainab' })
  await gone.cancel(await gone.book(hers, 8))

  const { body, text } = await maya.attempt('readTaughtRoster', { params: hers })
  expect(body.riders).toEqual([
    {
      firstName: 'Aisha',
      lastName: 'Rahman',
      bikeId: booking.bikeId,
      bikeNumber: 7,
      firstRide: true,
    },
  ])
  const { id, email, phone, dob, emergencyContact } = rider.user
  for (const secret of [id, email, phone, dob, emergencyContact, booking.id, 'Zainab']) {
    expect(text).not.toContain(secret)
  }
  const checkIn = { params: booking, body: { status: 'attended' } }
  expect(await maya.refusal('markAttendance', checkIn)).toBe('403 forbidden')
})

test('she edits the playlist of her own classes, and no other field or class', async () => {
  const { maya, hers, other } = await twoClasses()
  const playlist = { playlistTitle: 'Khaleeji Heat', playlistTags: ['Khaleeji'] }
  const body = { ...playlist, type: 'Sprint', durationMin: 5, instructorId: other.instructorId }
  await maya.call('editPlaylist', { params: hers, body })
  expect(await maya.call('readClass', { params: hers })).toMatchObject({
    ...playlist,
    type: 'Climb',
    durationMin: 45,
    instructorId: hers.instructorId,
  })
  expect(await maya.refusal('editPlaylist', { params: other, body })).toBe('404 not_found')
  setMinutesToStart(studio, hers, -45)
  expect(await maya.refusal('editPlaylist', { params: hers, body })).toBe('409 class_is_over')
})
