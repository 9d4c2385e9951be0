import { randomBytes } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { newFriendCode } from '../../server/auth/accounts'
import type { Studio } from './studio'

export const LIST_HEADER = 'First Name,Last Name,Email,Credits,Expiry Date'

export function getFixturePath(name: string) {
  return `test/fixtures/imports/${name}`
}

export function readFixture(name: string) {
  return readFileSync(getFixturePath(name))
}

export function buildCsv(...lines: string[]) {
  return Buffer.from(lines.join('\n'))
}

export function createEmail() {
  return `client-${randomBytes(5).toString('hex')}@example.com`
}

/** Riders with 2 credits each, whose addresses are all at `domain`. */
export function buildLargeCsv(rowCount: number, domain: string) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Rider,Number ${index},rider${index}@${domain},2,2031-03-25`,
  )
  return buildCsv(LIST_HEADER, rows.join('\n'))
}

/** As in `3 email_missing`. */
export function listProblems(report: { problems: { row: number; code: string }[] }) {
  return report.problems.map(({ row, code }) => `${row} ${code}`)
}

/** Inserts an account in an open transaction, which blocks an import of that address. */
export async function holdSignUp({ ctx }: Studio, email: string) {
  const connection = await ctx.pool.connect()
  await connection.query('begin')
  const { rows } = await connection.query(
    `insert into users (email, friend_code, created_at) values ($1, $2, now())
     returning pg_backend_pid() as pid`,
    [email, newFriendCode()],
  )
  return {
    async findBlockedPid() {
      const blocked = await ctx.pool.query(
        'select pid from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
        [rows[0].pid],
      )
      return blocked.rows[0]?.pid
    },
    async finish(command: 'commit' | 'rollback') {
      await connection.query(command)
      connection.release()
    },
  }
}
