import { planRider } from '@nabda/core/rules/imports/plan'
import { parseRow } from '@nabda/core/rules/imports/rows'
import { UNLIMITED } from '@nabda/core/rules/orders'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { listProblems } from '../support/imports'

const email = 'noor@example.com'
const dates = { today: '2027-01-07', defaultExpiresOn: '2027-04-07' }

function planRows(rowValues: object[], account = undefined, planDates = dates) {
  const rows = rowValues.map((cells, index) => {
    const values = { email, firstName: 'Noor', lastName: 'Karim', ...cells }
    return parseRow({ row: index + 2, values, fingerprint: JSON.stringify(values) }, null)
  })
  return planRider({ email, rows }, account, planDates)
}

function buildAccount({ change }) {
  return { id: 'account-id', ...change.profile, importedLots: change.newLots }
}

function listNewLots({ change }) {
  return change.newLots.map(({ credits, expiresOn }) => [credits, expiresOn])
}

describe('one row', () => {
  test.each([
    [{ credits: '4', expiry: '2031-03-25' }, [[4, '2031-03-25']]],
    [{ credits: '4', expiry: '2027-01-07' }, [[4, '2027-01-07']]],
    [{ credits: '4', expiry: '' }, [[4, '2027-04-07']]],
    [{ credits: '4', expiry: 'Never' }, [[4, '2027-04-07']]],
    [{ credits: '4', expiry: '12/31/9999' }, [[4, '2027-04-07']]],
    [{ credits: '4', membershipExpiry: '2031-03-25' }, [[4, '2031-03-25']]],
    [{ credits: '0', expiry: 'soon' }, []],
    [{ credits: '999', expiry: '2031-03-25' }, [[UNLIMITED, '2031-03-25']]],
    [{ membership: 'Monthly Unlimited', expiry: '2031-03-25' }, [[UNLIMITED, '2031-03-25']]],
    [
      { credits: '8', expiry: '', membership: '8 a month', membershipExpiry: '2031-05-01' },
      [[8, '2031-05-01']],
    ],
    [
      { credits: '4', expiry: '2031-03-25', membershipExpiry: '2031-05-01' },
      [
        [4, '2031-03-25'],
        [UNLIMITED, '2031-05-01'],
      ],
    ],
  ])('%j makes the lots %j', (values, expected) => {
    expect(listNewLots(planRows([values]))).toEqual(expected)
  })

  test.each([
    [{ credits: '4', expiry: '2027-01-06' }, 'credits_expired'],
    [{ credits: '', membership: 'Monthly' }, 'credits_missing'],
    [{ credits: '', membership: 'Monthly Unlimited' }, 'credits_missing'],
    [{ phone: '9.75E+10' }, 'phone_rounded'],
    [{ phone: 'ask her' }, 'phone_invalid'],
    [{ visits: 'many' }, 'visits_invalid'],
  ])('%j comes in with the warning %s', (values, code) => {
    expect(planRows([values])).toMatchObject({
      change: { outcome: 'created', newLots: [] },
      problems: [{ code, skipped: false }],
    })
  })

  test.each([
    [{ credits: '-2' }, 'credits_negative'],
    [{ credits: '2.5' }, 'credits_invalid'],
    [{ credits: '4', expiry: 'soon' }, 'date_invalid'],
    [{ firstName: '????' }, 'name_garbled'],
    [{ lastName: 'x'.repeat(61) }, 'name_invalid'],
  ])('%j is skipped as %s', (values, code) => {
    expect(planRows([values])).toMatchObject({ change: null, problems: [{ code, skipped: true }] })
  })

  test.each([
    [{ credits: '1' }, true],
    [{ credits: '1', expiry: '2020-01-01' }, true],
    [{ credits: 'Unlimited' }, true],
    [{ credits: '0', membership: 'Monthly' }, true],
    [{ visits: '3' }, true],
    [{ lastVisit: '2026-11-02' }, true],
    [{ credits: '0', visits: '0', lastVisit: 'Never' }, false],
  ])('%j sets trialUsed to %s', (values, expected) => {
    expect(planRows([values]).change.profile.trialUsed).toBe(expected)
  })
})

describe('several rows with one address', () => {
  const pack = { credits: '4', expiry: '2031-03-25' }
  const laterPack = { credits: '10', expiry: '2031-06-01' }

  test('each of her packs becomes a lot', () => {
    expect(listNewLots(planRows([pack, { ...laterPack, firstName: 'NOOR' }]))).toEqual([
      [4, '2031-03-25'],
      [10, '2031-06-01'],
    ])
  })

  test('a visit count that is repeated on each row is not added up', () => {
    const plan = planRows([pack, laterPack].map((values) => ({ ...values, visits: '12' })))
    expect(plan.change.profile.earlierRides).toBe(12)
  })

  test('an identical row is reported', () => {
    expect(listProblems(planRows([pack, pack]))).toEqual(['3 row_duplicate'])
  })

  test('an error on one of her rows skips the others', () => {
    const plan = planRows([pack, { credits: 'ten' }])
    expect(listProblems(plan)).toEqual(['2 related_row_skipped', '3 credits_invalid'])
  })

  test('an address on more than 200 rows gets no account', () => {
    const rows = Array.from({ length: 201 }, (_, index) => ({ credits: `${index + 1}` }))
    expect(planRows(rows).change).toBeNull()
  })

  test('a shared address stays with the person whose account it is', () => {
    const account = buildAccount(planRows([{ credits: '0' }]))
    const plan = planRows([{ ...pack, firstName: 'Sara' }, { credits: '0' }], account)
    expect(listProblems(plan)).toEqual(['2 email_shared'])
  })
})

describe('a rider who was imported before', () => {
  const account = buildAccount(planRows([{ credits: '4', expiry: '2031-03-25' }]))

  test('a different balance is reported and not added', () => {
    expect(planRows([{ credits: '3', expiry: '2031-03-25' }], account)).toMatchObject({
      change: { outcome: 'unchanged' },
      problems: [{ code: 'already_imported' }],
    })
  })

  test('a separate list of memberships is added', () => {
    const plan = planRows([{ credits: 'Unlimited', expiry: '2031-05-01' }], account)
    expect(listNewLots(plan)).toEqual([[UNLIMITED, '2031-05-01']])
  })
})

describe('any rows', () => {
  const rowLists = fc.array(
    fc.record({
      firstName: fc.constantFrom('Noor', 'Noor', 'NOOR', 'Sara'),
      credits: fc.constantFrom('', '0', '1', '1', '5', '5', '9999', '-1'),
      expiry: fc.constantFrom('', '2026-01-01', '2027-04-07', '2031-03-25'),
      visits: fc.constantFrom('', '0', '7'),
      phone: fc.constantFrom('', '55123456', '66778899'),
    }),
    { minLength: 1, maxLength: 5 },
  )
  const withPermutation = rowLists.chain((rows) =>
    fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length })),
  )

  test('a second run changes nothing, in any order and with any default expiry', () => {
    const laterDates = { today: '2027-02-01', defaultExpiresOn: '2028-01-01' }
    fc.assert(
      fc.property(withPermutation, ([rows, shuffledRows]) => {
        const firstPlan = planRows(rows)
        fc.pre(firstPlan.change !== null)
        const { change } = planRows(shuffledRows, buildAccount(firstPlan), laterDates)
        expect(change.outcome).toBe('unchanged')
      }),
      { seed: 1, numRuns: 500 },
    )
  })

  test('a second run recognises every lot of the first', () => {
    fc.assert(
      fc.property(withPermutation, ([rows, shuffledRows]) => {
        const firstPlan = planRows(rows)
        fc.pre(firstPlan.change !== null)
        const { problems } = planRows(shuffledRows, buildAccount(firstPlan))
        expect(problems.map(({ code }) => code)).not.toContain('already_imported')
      }),
      { seed: 1, numRuns: 500 },
    )
  })

  test('every row is either imported or reported as skipped', () => {
    fc.assert(
      fc.property(rowLists, (rows) => {
        const { entries, problems } = planRows(rows)
        const reported = [...entries, ...problems.filter(({ skipped }) => skipped)]
        expect(reported.map(({ row }) => row).sort()).toEqual(rows.map((_, index) => index + 2))
      }),
      { seed: 1, numRuns: 500 },
    )
  })
})
