import { once } from 'node:events'
import { get, type IncomingMessage } from 'node:http'
import { buffer } from 'node:stream/consumers'
import { afterEach, beforeAll, expect, test } from 'vitest'
import { openExportStream } from '../../server/studio/reports/exports/exportStream'
import { generateRidersCsv } from '../../server/studio/reports/exports/riders'
import type { TestRider } from '../support/builders'
import { sharedStudio } from '../support/sharedStudio'

// 40 MB in total, which exceeds the socket buffers, so an unread response blocks the cursor.
const RIDER_COUNT = 10_000
const ROW_BYTES = 4000
const POLL_OPTIONS = { timeout: 10_000 }

const studio = sharedStudio()
const responses: IncomingMessage[] = []
let staff: TestRider
let baselineConnectionCount: number

function countCheckedOutConnections() {
  return studio.ctx.pool.totalCount - studio.ctx.pool.idleCount
}

async function waitForExportConnections(expectedCount: number) {
  await expect
    .poll(countCheckedOutConnections, POLL_OPTIONS)
    .toBe(baselineConnectionCount + expectedCount)
}

/** Backends whose export cursor is open and has been waiting for the client. */
async function findBlockedBackendIds() {
  const { rows } = await studio.ctx.pool.query(`
    select pid from pg_stat_activity
    where datname = current_database() and query like '%membership_ends_at%'
      and wait_event = 'ClientRead' and xact_start is not null
      and query_start < now() - interval '500 milliseconds'`)
  return rows.map((row) => row.pid)
}

/** Resolves at the response headers, leaving the body unread. */
async function startDownload() {
  const headers = { authorization: `Bearer ${staff.token}` }
  const request = get(`${studio.url}/staff/export?kind=riders`, { headers, agent: false })
  const [response] = await once(request, 'response')
  responses.push(response)
  return response as IncomingMessage
}

async function startBlockedDownload() {
  const response = await startDownload()
  await expect.poll(findBlockedBackendIds, POLL_OPTIONS).toHaveLength(1)
  return response
}

beforeAll(async () => {
  staff = await studio.addRider({ role: 'staff' })
  await studio.ctx.pool.query(`
    insert into users (email, friend_code, emergency_contact, created_at)
    select n || '@example.com', lpad(n::text, 8, '0'), repeat('x', ${ROW_BYTES}), now()
    from generate_series(2, ${RIDER_COUNT}) n`)
  baselineConnectionCount = countCheckedOutConnections()
})

afterEach(async () => {
  for (const response of responses.splice(0)) response.destroy()
  await waitForExportConnections(0)
})

test('pauses the cursor for a slow client, then delivers every row', async () => {
  const response = await startBlockedDownload()
  const lines = (await buffer(response)).toString().trimEnd().split('\r\n')
  expect(lines).toHaveLength(RIDER_COUNT + 1)
})

test('closes the cursor when the client disconnects', async () => {
  const response = await startBlockedDownload()
  response.destroy()
  await expect.poll(findBlockedBackendIds, POLL_OPTIONS).toEqual([])
})

test('aborts the response when the database connection is lost', async () => {
  const response = await startBlockedDownload()
  const [backendId] = await findBlockedBackendIds()
  await studio.ctx.pool.query('select pg_terminate_backend($1)', [backendId])
  await expect(buffer(response)).rejects.toThrow('aborted')
})

test('refuses a third concurrent export', async () => {
  await Promise.all([startDownload(), startDownload()])
  expect(await staff.refusal('exportCsv', { query: { kind: 'orders' } })).toBe('429 export_busy')
})

test('destroys a stream that is idle for the timeout', async () => {
  const chunks = generateRidersCsv(studio.ctx, studio.clock.now())
  const stream = openExportStream(studio.ctx.pool, chunks, 200)
  await once(stream, 'readable')
  const [error] = await once(stream, 'error')
  expect(error.message).toBe('Export made no progress for 200 ms')
})
