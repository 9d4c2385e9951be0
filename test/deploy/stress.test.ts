import { beforeAll, describe, expect, test } from 'vitest'
import { runStressTest, type StressResult } from '../../bench/stress/runStressTest'
import { createDatabase } from '../../dev/server/databases'
import { newDatabaseName } from '../support/studio'

const RUN_TIMEOUT_MS = 600_000
const PERSONAL_DATA = /Aisha|Rahman|Mona|example\.com|55123456|1990-01-01|Bearer/

async function runOnNewDatabase(options: { seed: number; injectFaults: boolean }) {
  const databaseUrl = await createDatabase(newDatabaseName())
  return runStressTest({ ...options, databaseUrl, actionCount: 1500 })
}

describe('random concurrent actions on two server processes', () => {
  let result: StressResult
  beforeAll(async () => {
    result = await runOnNewDatabase({ seed: 1, injectFaults: false })
  }, RUN_TIMEOUT_MS)

  test('violate no invariant, booking limit or waitlist order', () => {
    expect(result.violations).toEqual([])
  })

  test('cause no 5xx response', () => {
    expect(result.client.serverErrors).toEqual([])
  })

  test.each([
    'createBooking',
    'moveBooking',
    'joinWaitlist',
    'refundOrder',
    'cancelClass',
    'deleteMe',
  ])('include a successful %s', (routeName) => {
    expect(result.client.successCounts.get(routeName)).toBeGreaterThan(0)
  })
})

describe('the same load with a killed process, terminated connections and an SMTP outage', () => {
  let result: StressResult
  beforeAll(async () => {
    result = await runOnNewDatabase({ seed: 2, injectFaults: true })
  }, RUN_TIMEOUT_MS)

  test('forces clients to retry', () => {
    expect(result.client.retryCount).toBeGreaterThan(0)
  })

  test('loses and duplicates no booking, order or notice', () => {
    expect(result.acknowledgedBookingIds.size).toBeGreaterThan(50)
    expect(result.violations).toEqual([])
  })

  test('causes no 5xx response other than 503', () => {
    expect(result.client.serverErrors.filter(({ status }) => status !== 503)).toEqual([])
  })

  test('logs its errors without tokens or personal data', () => {
    expect(result.serverLogs).toContain('database connection lost')
    expect(result.serverLogs).not.toMatch(PERSONAL_DATA)
  })
})
