import { describe, expect } from 'vitest'
import { test } from '../support/reportTest'

const JANUARY = { from: '2027-01-01', to: '2027-01-31' }

describe('file format', () => {
  test('is UTF-8 with a byte-order mark and CRLF line endings', async ({ fixture }) => {
    const bytes = await fixture.staff.call('exportCsv', { query: { kind: 'orders' } })
    expect(Buffer.from(bytes).toString()).toMatch(/^\ufeffOrder number,[^\n]+,Rider ID\r\n$/)
  })

  test('is an attachment named after its kind and period', async ({ fixture }) => {
    const { headers } = await fixture.staff.attempt('exportCsv', {
      query: { kind: 'ledger', ...JANUARY },
    })
    expect(headers.get('content-disposition')).toBe(
      'attachment; filename="nabda-ledger-2027-01-01-to-2027-01-31.csv"',
    )
  })

  test('round-trips Arabic, commas and quotes', async ({ fixture, studio }) => {
    await studio.addRider({ email: 'a@example.com', firstName: 'نورة', lastName: 'آل "ثاني", Jr' })
    const [row] = await fixture.readExport('riders')
    expect(row).toMatchObject({ 'First name': 'نورة', 'Last name': 'آل "ثاني", Jr' })
  })

  test('escapes a formula in every export', async ({ fixture, studio }) => {
    const rider = await studio.addRider({ firstName: '=1+1' })
    await fixture.sellAt('2027-01-02 10:00', rider)
    await fixture.runClass('2027-01-04 18:30', [{ rider }])
    for (const kind of ['riders', 'orders', 'attendance', 'ledger']) {
      const cells = (await fixture.readExport(kind)).flatMap(Object.values)
      const prefixes = cells.filter((cell) => cell.includes('=1+1')).map((cell) => cell.slice(0, 2))
      expect(new Set(prefixes), kind).toEqual(new Set(["'="]))
    }
  })
})

describe('riders', () => {
  test('has the profile, balance, membership and rides', async ({ fixture, studio }) => {
    const rider = await studio.addRider({
      email: 'a@example.com',
      phone: '+97455123456',
      credits: 3,
      earlierRides: 40,
    })
    await fixture.runClass('2027-01-04 00:30', [{ rider }])
    await studio.addCredits(rider, 'unlimited', 10)
    expect((await fixture.readExport('riders'))[0]).toEqual({
      'E-mail': 'a@example.com',
      'First name': 'Aisha',
      'Last name': 'Rahman',
      Phone: "'+97455123456",
      'Date of birth': '1995-04-12',
      'Emergency contact': 'Mona Rahman, 5500 0001',
      Credits: '2',
      'Credits expire': '2027-02-06',
      'Membership until': '2027-01-17',
      Rides: '41',
      'Last ride': '2027-01-04',
      Role: 'Rider',
      Status: 'Active',
      Joined: '2027-01-07',
      'Waiver accepted': '2027-01-07',
      'Rider ID': rider.id,
    })
  })

  test('omits deleted accounts', async ({ fixture, studio }) => {
    await (await studio.addRider()).call('deleteMe')
    expect(await fixture.readExport('riders')).toMatchObject([{ 'Rider ID': fixture.staff.id }])
  })
})

describe('orders', () => {
  test('has the terms and studio times of a sale', async ({ fixture, studio }) => {
    const rider = await studio.addRider()
    await fixture.sellAt('2027-01-01 00:00', rider, {
      method: 'card_terminal',
      amountQar: '399.90',
    })
    expect(await fixture.readExport('orders', JANUARY)).toEqual([
      {
        'Order number': '1001',
        Created: '2027-01-01 00:00',
        Paid: '2027-01-01 00:00',
        Refunded: '',
        Status: 'Paid',
        Rider: 'Aisha Rahman',
        'E-mail': rider.email,
        Product: '5-pack',
        Credits: '5',
        'Amount (QAR)': '399.90',
        'Net sales (QAR)': '399.90',
        'Payment method': 'Card terminal',
        'Store amount': '',
        'Store currency': '',
        'Store reference': '',
        'Test purchase': 'No',
        'Rider ID': rider.id,
      },
    ])
  })

  test('has a net sales column that sums to the report', async ({ fixture, studio }) => {
    const rider = await studio.addRider()
    await fixture.sellAt('2026-12-19 10:00', rider)
    await fixture.refundAt('2027-01-02 10:00', await fixture.sellAt('2026-12-20 10:00', rider))
    await fixture.sellAt('2027-01-03 10:00', rider, { amountQar: '1000.50' })
    await fixture.markSandbox(await fixture.sellAt('2027-01-04 10:00', rider))
    await rider.call('createOrder', {
      body: { productId: fixture.products.five.id, error: 'declined' },
    })
    const rows = await fixture.readExport('orders', JANUARY)
    expect(rows.map((row) => row['Net sales (QAR)'])).toEqual([
      '-450.00',
      '1000.50',
      '0.00',
      '0.00',
    ])
    expect((await fixture.readReport()).sales.totals.netQar).toBe('550.50')
  })

  test("keeps a deleted account's order, anonymised", async ({ fixture, studio }) => {
    const rider = await studio.addRider()
    await fixture.sellAt('2027-01-03 10:00', rider)
    await rider.call('deleteMe')
    expect(await fixture.readExport('orders')).toMatchObject([
      { Rider: 'Deleted account', 'E-mail': '', 'Net sales (QAR)': '450.00' },
    ])
  })
})

test("attendance has each booking of the period's classes", async ({ fixture }) => {
  await fixture.runClass('2026-12-31 23:59', [{}])
  await fixture.runClass('2027-01-01 00:00', [
    { useTrial: true },
    { status: 'no_show' },
    { status: 'late_cancelled' },
  ])
  expect(await fixture.readExport('attendance', JANUARY)).toMatchObject([
    {
      'Class start': '2027-01-01 00:00',
      Class: 'Climb',
      Instructor: 'Maya',
      Bike: '1',
      Status: 'Checked in',
      'Paid with': 'Free trial',
    },
    { Bike: '2', Status: 'No-show', 'Paid with': 'Credit', 'Forfeit returned': 'No' },
    {
      Bike: '3',
      Status: 'Late cancel',
      Cancelled: '2026-12-31 23:00',
      'Cancel reason': 'By the rider',
    },
  ])
})

test('the ledger writes a deduction as a negative number', async ({ fixture, studio }) => {
  const rider = await studio.addRider()
  await fixture.sellAt('2027-01-03 10:00', rider)
  await fixture.staff.call('adjustCredits', { params: rider, body: { amount: -2, reason: 'Typo' } })
  expect(await fixture.readExport('ledger', JANUARY)).toMatchObject([
    {
      Time: '2027-01-03 10:00',
      Event: 'Added',
      Credits: '5',
      Source: 'Purchase',
      'Order number': '1001',
    },
    { Time: '2027-01-07 09:00', Event: 'Deducted', Credits: '-2', By: 'Huda Nasser', Note: 'Typo' },
  ])
})

test('an export is recorded in the staff log', async ({ fixture }) => {
  await fixture.readExport('ledger')
  const { entries } = await fixture.staff.call('listStaffLog', { query: {} })
  expect(entries[0]).toMatchObject({
    action: 'data_exported',
    subject: 'ledger',
    actor: { name: 'Huda Nasser' },
  })
})

test('rejects a period that ends before it starts', async ({ fixture }) => {
  const query = { kind: 'orders', from: '2027-01-02', to: '2027-01-01' }
  expect(await fixture.staff.refusal('exportCsv', { query })).toBe('400 bad_input')
})
