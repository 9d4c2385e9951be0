import { expect, test } from 'vitest'
import { ask, byCode } from '../support/friends'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()

test('a phone number or a code, however it is typed, finds a first name and last initial', async () => {
  const her = await studio.addRider()
  const noor = await studio.addRider({
    firstName: 'Noor',
    lastName: 'karim',
    phone: '+97466123456',
    friendCode: 'NK23ABCD',
  })
  const lookups = [
    ...['6612 3456', '00974 6612-3456', '٦٦١٢٣٤٥٦'].map((phone) => ({ phone })),
    ...['NK23ABCD', ' nk23-abcd ', '\u2068NK٢٣ ABCD\u2069'].map((friendCode) => ({ friendCode })),
  ]
  for (const body of lookups) {
    expect(await her.call('findFriend', { body })).toEqual({
      match: { id: noor.id, firstName: 'Noor', lastInitial: 'K', relation: 'none' },
    })
  }
  expect(await her.call('findFriend', { body: { phone: '66123457' } })).toEqual({ match: null })
})

test.each([
  ['الكواري', 'ك'],
  ['آل ثاني', 'آ'],
  ['كمال', 'ك'],
])('the initial of %s is %s, in the friend list and on the map', async (lastName, expected) => {
  const viewer = await studio.addRider()
  const friend = await studio.addRider({
    firstName: 'نور',
    lastName,
    credits: 1,
    shareBookings: true,
  })
  const session = await studio.addClass()
  await studio.befriend(viewer, friend)
  await friend.book(session, 1)
  const { friends } = await viewer.call('listFriends')
  const { bikes } = await viewer.call('readBikeMap', { params: session })
  expect([friends[0].lastInitial, bikes[0].initials]).toEqual([expected, `ن${expected}`])
})

test.each([
  {},
  { phone: '6612' },
  { friendCode: 'NK23%' },
  { phone: '66123456', friendCode: 'NK23ABCD' },
])('a search for %j is refused', async (body) => {
  const her = await studio.addRider()
  expect(await her.refusal('findFriend', { body })).toBe('400 bad_input')
})

test('a shared number, a deactivated rider and an unclaimed account all look like nobody', async () => {
  const her = await studio.addRider()
  await studio.addRider({ phone: '+97466000001' })
  await studio.addRider({ phone: '+97466000001' })
  const barred = await studio.addRider({ phone: '+97466000002' })
  await studio.db
    .updateTable('users')
    .set({ deactivatedAt: new Date() })
    .where('id', '=', barred.id)
    .execute()
  await studio.addRider({ phone: '+97466000003', setUpAt: null })
  for (const phone of ['66000001', '66000002', '66000003', '66000004']) {
    expect(await her.call('findFriend', { body: { phone } })).toEqual({ match: null })
    expect(await her.refusal('requestFriend', { body: { phone } })).toBe('404 rider_not_found')
  }
})

test('searches and requests share one limit', async () => {
  const [her, other] = await Promise.all([studio.addRider(), studio.addRider()])
  const nobody = { body: { phone: '66999999' } }
  for (let round = 0; round < 15; round++) {
    await her.call('findFriend', nobody)
    expect(await her.refusal('requestFriend', nobody)).toBe('404 rider_not_found')
  }
  expect(await her.refusal('findFriend', byCode(other))).toBe('429 too_often')
  expect(await her.refusal('requestFriend', byCode(other))).toBe('429 too_often')
  expect((await ask(other, her)).status).toBe('pending')
})

test('she must finish her profile before she searches, and cannot befriend herself', async () => {
  const [her, blank] = await Promise.all([studio.addRider(), studio.addRider({ blank: true })])
  expect(await blank.refusal('findFriend', byCode(her))).toBe('403 profile_incomplete')
  expect((await her.call('findFriend', byCode(her))).match?.relation).toBe('self')
  expect(await her.refusal('requestFriend', byCode(her))).toBe('409 own_account')
})

test('a renewed code replaces the old one', async () => {
  const [her, other] = await Promise.all([studio.addRider(), studio.addRider()])
  const { friendCode } = await her.call('renewFriendCode')
  expect((await other.call('findFriend', byCode(her))).match).toBeNull()
  expect((await other.call('findFriend', { body: { friendCode } })).match?.id).toBe(her.id)
})
