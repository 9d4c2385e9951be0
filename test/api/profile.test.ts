import { expect, test } from 'vitest'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()

test('a date of birth in the future is refused', async () => {
  const rider = await studio.addRider({ blank: true })

  const { status, body } = await rider.attempt('updateMe', { body: { dob: '2095-04-12' } })

  expect([status, body.field]).toEqual([400, 'dob'])
})

test('a retired room is not offered for favourite bikes', async () => {
  const staff = await studio.addRider({ role: 'staff' })
  const [activeRoom, retiredRoom] = [await studio.addRoom(), await studio.addRoom()]
  await staff.call('retireRoom', { params: { id: retiredRoom.id } })

  const { rooms } = await staff.call('listBikeChoices')

  expect(rooms.map(({ id }) => id)).toEqual([activeRoom.id])
})
