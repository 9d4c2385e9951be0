import { expect, test } from 'vitest'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()

test('a forfeit returned to a deleted rider is written off in the ledger', async () => {
  const staff = await studio.addRider({ role: 'staff' })
  const rider = await studio.addRider({ credits: 1 })
  const session = await studio.addClass({ inHours: 5 })
  await rider.cancel(await rider.book(session), true)
  await rider.call('deleteMe')

  await staff.call('cancelClass', { params: session, body: { returnForfeits: true } })

  const ledger = await studio.db
    .selectFrom('ledger')
    .select(['kind', 'delta'])
    .where('userId', '=', rider.id)
    .orderBy('id')
    .execute()
  expect(ledger).toEqual([
    { kind: 'added', delta: 1 },
    { kind: 'spent', delta: -1 },
    { kind: 'returned', delta: 1 },
    { kind: 'written_off', delta: -1 },
  ])
})
