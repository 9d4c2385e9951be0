import { expect, test } from 'vitest'
import { addDesk } from '../support/desk'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()

test("the studio's details and texts change field by field, and anyone can read them", async () => {
  const desk = await addDesk(studio)
  await desk.call('changeSettings', { body: { address: 'Lusail Marina', phone: '٤٤١٢ ٣٤٥٦' } })
  await desk.call('changeSettings', { body: { privacyTextAr: 'نص الخصوصية' } })
  await desk.call('changeSettings', { body: {} })
  expect(await studio.stranger.call('readStudioInfo')).toMatchObject({
    name: 'Nabda',
    address: 'Lusail Marina',
    phone: '+97444123456',
    privacyTextAr: 'نص الخصوصية',
  })
  expect((await desk.call('changeSettings', { body: { phone: ' ' } })).phone).toBe('')
  for (const body of [
    { phone: '12' },
    { privacyText: '' },
    { bookingOpensDays: 0 },
    { cancelWindowHours: -1 },
  ]) {
    expect((await desk.attempt('changeSettings', { body })).body.field).toBe(Object.keys(body)[0])
  }
})

test('the three booking settings rule the next booking, staff included', async () => {
  const desk = await addDesk(studio, { credits: 3 })
  const [near, next, far] = await Promise.all(
    [13, 30, 49].map((inHours) => studio.addClass({ inHours })),
  )
  const earlier = await desk.book(near)
  const body = { cancelWindowHours: '٢٤', bookingOpensDays: 2, maxUpcomingBookings: 1 }
  await desk.call('changeSettings', { body })
  expect(await desk.refusal('createBooking', { body: far.seat(1) })).toBe('409 booking_not_open')
  expect(await desk.refusal('createBooking', { body: next.seat(1) })).toBe('409 booking_limit')
  expect((await desk.cancel(earlier)).status).toBe('cancelled')
  expect((await desk.cancel(await desk.book(near), true)).status).toBe('late_cancelled')
})

test('a new waiver must be accepted before the next booking, and two at once make one', async () => {
  const [desk, colleague, rider] = [
    await addDesk(studio),
    await addDesk(studio),
    await studio.addRider({ credits: 1 }),
  ]
  const session = await studio.addClass({ inHours: 30 })
  const { text, textAr } = await rider.call('readWaiver')
  expect(await desk.refusal('publishWaiver', { body: { text, textAr, replaces: 1 } })).toBe(
    '409 waiver_unchanged',
  )

  const outcomes = await Promise.all(
    [desk, colleague].map((staff) =>
      staff.does('publishWaiver', {}, { text: staff.id, textAr: 'إقرار', replaces: 1 }),
    ),
  )
  expect(outcomes.sort()).toEqual(['ok', 'waiver_outdated'])
  expect((await rider.call('readBikeMap', { params: session })).bikes).toHaveLength(24)
  expect(await rider.refusal('createBooking', { body: session.seat(1) })).toBe(
    '403 waiver_required',
  )
  await rider.call('acceptWaiver', { body: { version: 2 } })
  expect((await rider.book(session)).status).toBe('booked')
})
