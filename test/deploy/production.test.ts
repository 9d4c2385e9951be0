import { readFileSync } from 'node:fs'
import pg from 'pg'
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import {
  buildProductionVariables,
  type ServerProcess,
  startProcess,
  type Variables,
} from '../../bench/support/serverProcess'
import { createDatabase } from '../../dev/server/databases'
import { type MailCatcher, startMailCatcher } from '../../dev/server/mailCatcher'
import { createClient } from '../support/client'
import { runAdmin, runNode } from '../support/runCommands'
import { newDatabaseName } from '../support/studio'

const METRICS_TOKEN = 'a-metrics-token-for-tests'

let mailCatcher: MailCatcher
let variables: Variables
let pool: pg.Pool
let servers: ServerProcess[]

async function signIn(url: string, email: string) {
  await createClient(url).call('requestCode', { body: { email } })
  const [code] = mailCatcher.mails.findLast(({ to }) => to === email).subject.match(/\d{6}/)
  const { token, user } = await createClient(url).call('verifyCode', { body: { email, code } })
  return { code, token, user, client: createClient(url, token) }
}

beforeAll(async () => {
  mailCatcher = await startMailCatcher()
  const databaseUrl = await createDatabase(newDatabaseName())
  variables = buildProductionVariables(databaseUrl, mailCatcher.url)
  pool = new pg.Pool({ connectionString: databaseUrl })
  servers = await Promise.all([
    startProcess({ ...variables, METRICS_TOKEN }),
    startProcess(variables),
  ])
})

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()))
  await Promise.all([pool.end(), mailCatcher.stop()])
})

describe('two processes started together on an empty database', () => {
  test('both migrate it and become healthy', async () => {
    for (const { url } of servers) {
      expect(await createClient(url).call('readWaiver')).toMatchObject({ version: 1 })
    }
  })

  test.each(['users', 'classes', 'products'])('add no sample rows to %s', async (table) => {
    expect((await pool.query(`select from ${table}`)).rowCount).toBe(0)
  })
})

test('the production bundle contains no module from dev/, test/ or bench/', () => {
  const { sources } = JSON.parse(readFileSync('server/dist/main.js.map', 'utf8'))

  expect(sources).toContain('../main.ts')
  expect(sources.filter((source) => /^\.\.\/\.\.\/(dev|test|bench)\//.test(source))).toEqual([])
})

test('grant-staff gives the staff role to an address that has not signed in yet', async () => {
  await runAdmin(['grant-staff', ' Owner@Example.com'], variables)

  const { user } = await signIn(servers[0].url, 'owner@example.com')

  expect(user.role).toBe('staff')
})

describe('the log', () => {
  test('is one JSON object per line', async () => {
    await fetch(`${servers[0].url}/waiver`)

    const readEntries = () =>
      servers[0]
        .readLog()
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line))
    await expect
      .poll(readEntries)
      .toContainEqual(expect.objectContaining({ route: '/waiver', status: 200 }))
  })

  test('contains no address, code or token of a sign-in', async () => {
    const server = await startProcess({ ...variables, LOG_LEVEL: 'debug' })
    const { code, token, client } = await signIn(server.url, 'private@example.com')
    await client.call('readMe')
    await server.stop()

    expect(server.readLog()).toContain('/auth/verify')
    expect(server.readLog()).not.toMatch(new RegExp(`private@|\\b${code}\\b|${token}`))
  })
})

describe('/metrics', () => {
  const fetchMetrics = (server: ServerProcess, token: string) =>
    fetch(`${server.url}/metrics`, { headers: { authorization: `Bearer ${token}` } })

  test('returns request durations for METRICS_TOKEN', async () => {
    const response = await fetchMetrics(servers[0], METRICS_TOKEN)

    expect(await response.text()).toMatch(/nabda_request_seconds_count\{.*route="\/health"/)
  })

  test('returns 404 for another token', async () => {
    expect((await fetchMetrics(servers[0], 'another-token')).status).toBe(404)
  })

  test('returns 404 when METRICS_TOKEN is unset', async () => {
    expect((await fetchMetrics(servers[1], 'undefined')).status).toBe(404)
  })
})

test('SIGTERM lets an in-flight request finish, then exits with 0', async () => {
  const server = await startProcess(variables)
  const { user, client } = await signIn(server.url, 'shutdown@example.com')
  const lockHolder = await pool.connect()
  onTestFinished(() => lockHolder.release(true))
  await lockHolder.query('begin')
  await lockHolder.query('select from users where id = $1 for update', [user.id])
  const update = client.call('updateMe', { body: { firstName: 'Noor' } })
  const countBlockedQueries = async () => {
    const { rowCount } = await pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    )
    return rowCount
  }
  await expect.poll(countBlockedQueries, { timeout: 15_000 }).toBe(1)

  const exitCode = server.stop('SIGTERM')
  await expect.poll(server.readLog, { timeout: 15_000 }).toContain('stopping')
  await lockHolder.query('commit')

  expect(await update).toMatchObject({ firstName: 'Noor' })
  expect(await exitCode).toBe(0)
})

describe('startup fails with one sentence', () => {
  test.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL', 'APP_SECRET'])(
    'when %s is unset',
    async (name) => {
      expect(await runNode(['server/dist/main.js'], { ...variables, [name]: '' })).toEqual({
        exitCode: 1,
        output: `Check the settings (see .env.example): ${name} is not set.\n`,
      })
    },
  )

  test('when PUBLIC_URL has no TLS and is not on loopback', async () => {
    const PUBLIC_URL = 'http://nabda.example'

    const { output } = await runNode(['server/dist/main.js'], { ...variables, PUBLIC_URL })

    expect(output).toContain('PUBLIC_URL must use https')
  })

  test('when the database does not exist', async () => {
    const url = new URL(variables.DATABASE_URL)
    url.pathname += '_missing'

    const { output } = await runNode(['server/dist/main.js'], {
      ...variables,
      DATABASE_URL: url.href,
    })

    expect(output).toMatch(/^PostgreSQL did not answer \(.*\): check DATABASE_URL\.\n$/)
  })
})

test('the dev entry refuses a database that it did not create', async () => {
  const { exitCode, output } = await runNode(['--import', 'tsx', 'dev/main.ts'], variables)

  expect(output).toContain('holds data that `npm run dev` did not make')
  expect(exitCode).toBe(1)
})
