import { afterEach, beforeEach, expect, test } from 'vitest'
import { invariants } from '../../server/verify/invariants'
import { runAdmin } from '../support/runCommands'
import { startStudio, type Studio } from '../support/studio'

/** For each invariant, SQL that violates it, dropping first any constraint that would prevent it. */
const CORRUPTIONS = {
  'No bike is booked twice': `
    drop index bookings_one_per_bike;
    update bookings set bike_id = (select bike_id from bookings limit 1)`,
  'No rider is booked twice': `
    drop index bookings_one_per_rider;
    update bookings set user_id = (select user_id from orders)`,
  'Every lot equals its ledger': 'update credit_lots set remaining = total',
  'Every paid order has one lot, and no unpaid order has a live one': `
    update orders set status = 'failed'`,
  'No cancelled class has an active booking': `update classes set status = 'cancelled'`,
  'Every credit spent and not returned has its booking': `
    update bookings set status = 'cancelled', cancelled_at = now()`,
  'No rider has two free trials': `
    update bookings set status = 'no_show', paid_with = 'trial', credit_lot_id = null,
      user_id = (select user_id from orders)`,
  'Nobody waits for a class that she is booked into': `
    insert into waitlist_entries (user_id, class_id, position, only_while_refundable, created_at)
    select user_id, class_id, 1, false, now() from bookings limit 1`,
  "Every active booking is on a bike in its class's room": `
    update classes set room_id = (select id from rooms where id <> classes.room_id)`,
}

let studio: Studio

beforeEach(async () => {
  studio = await startStudio()
  const staff = await studio.addRider({ role: 'staff' })
  const buyer = await studio.addRider()
  const session = await studio.addClass()
  await studio.addRoom()
  const { id: productId } = await staff.call('createProduct', {
    body: { name: '5-pack', kind: 'pack', credits: 5, priceQar: '450', validityDays: 60 },
  })
  await staff.call('sellAtDesk', { params: buyer, body: { productId, method: 'cash' } })
  await buyer.book(session, 1)
  await staff.book(session, 2, true)
})

afterEach(() => studio.stop({ verify: false }))

test('verify exits with 0 on a consistent database', async () => {
  const { exitCode, output } = await runAdmin(['verify'], studio.variables)

  expect(output).toContain('ok      No bike is booked twice')
  expect(exitCode).toBe(0)
})

test.each(Object.keys(invariants))('verify reports a violation of "%s"', async (invariant) => {
  await studio.ctx.pool.query(CORRUPTIONS[invariant])

  const { exitCode, output } = await runAdmin(['verify'], studio.variables)

  expect(output).toContain(`FAILED  ${invariant}`)
  expect(exitCode).toBe(1)
})
