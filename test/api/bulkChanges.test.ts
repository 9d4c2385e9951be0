import { DAY } from '@nabda/core/rules/time'
import { describe, expect, onTestFinished, test } from 'vitest'
import { closeDates } from '../../server/studio/schedule/cancel'
import { commit } from '../../server/studio/schedule/change'
import { setBikeService } from '../../server/studio/rooms/service'
import { startStudio } from '../support/studio'

const closure = { body: { from: '2027-01-09', to: '2027-01-20', returnForfeits: true } }

/** Daily classes in one room. One rider has bike 1 in each, from a 10-credit lot that ends today. */
async function createBookedClasses(classCount: number) {
  const studio = await startStudio()
  onTestFinished(() => studio.stop())
  const staff = await studio.addRider({ role: 'staff' })
  const rider = await studio.addRider({ credits: 10, validityDays: 0 })
  const room = await studio.addRoom({ bikes: 2 })
  for (let index = 0; index < classCount; index++) {
    await rider.book(await studio.addClass({ room, inHours: 48 + 24 * index }))
  }
  return { studio, staff, rider, room }
}

test('closing dates returns each credit to an expired lot without reviving the lapsed ones', async () => {
  const { studio, staff, rider } = await createBookedClasses(3)
  studio.clock.advance(DAY)

  await staff.call('closeDates', closure)

  expect((await rider.call('readWallet')).lots).toMatchObject([
    { remaining: 3, lapsed: 7, expiresAt: '2027-01-15T20:59:59.999Z' },
  ])
})

describe('the statement count does not depend on the class count', () => {
  async function countStatements(classCount: number, buildChange) {
    const { studio, staff, room } = await createBookedClasses(classCount)
    let statementCount = 0
    const db = studio.db.withPlugin({
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => {
        statementCount += 1
        return result
      },
    })
    await commit({ ...studio.ctx, db, actor: staff }, buildChange(staff.id, room))
    return statementCount
  }

  test('when dates are closed', async () => {
    const buildChange = (actorId) => closeDates(actorId, closure)

    expect(await countStatements(4, buildChange)).toBe(await countStatements(1, buildChange))
  })

  test('when the riders of a broken bike are reseated', async () => {
    const buildChange = (actorId, room) =>
      setBikeService(actorId, { params: room.bikes[0], body: { inService: false } })

    expect(await countStatements(4, buildChange)).toBe(await countStatements(1, buildChange))
  })
})
