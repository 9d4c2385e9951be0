import { execFile } from 'node:child_process'
import { dirname, resolve } from 'node:path'
import { promisify } from 'node:util'
import { expect, test } from 'vitest'
import { importCommand } from '../../server/studio/imports/command'
import { getFixturePath } from '../support/imports'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()

async function runImport(fixture: string, ...flags: string[]) {
  const lines = []
  await importCommand.run(studio.ctx, [getFixturePath(fixture), ...flags], (line) =>
    lines.push(line),
  )
  return lines.join('\n')
}

function readLots(email: string) {
  return studio.db
    .selectFrom('creditLots')
    .innerJoin('users', 'users.id', 'userId')
    .select(['remaining', 'expiresAt'])
    .where('email', '=', email)
    .execute()
}

test('without --commit nothing is saved', async () => {
  expect(await runImport('awkward.csv')).toContain('Nothing was saved')
  expect(await readLots('four@example.com')).toEqual([])
})

test('problems are printed by row', async () => {
  expect(await runImport('awkward.csv')).toContain('Row 6 skipped: Credits are negative: -2')
})

test('--date-order settles an ambiguous date', async () => {
  const output = await runImport('ambiguous-dates.csv', '--date-order', 'dmy')
  expect(output).toContain('credits: 4 until 2031-04-03')
})

test.each([
  ['ambiguous-dates.csv', ['--commit'], '03/04/2031 can be read two ways. Add --date-order'],
  ['undated.csv', ['--commit'], 'Choose one with --expires-on'],
  ['plain.csv', ['--date-order', 'ymd'], '--date-order must be dmy or mdy'],
  ['plain.csv', ['--force'], 'Usage: import-riders'],
  ['missing.csv', [], 'Cannot read'],
])('%s with %j is refused with "%s"', async (fixture, flags, message) => {
  await expect(runImport(fixture, ...flags)).rejects.toThrow(message)
})

test('--expires-on dates the credits that have no expiry', async () => {
  const output = await runImport('undated.csv', '--expires-on', '2027-06-30')
  expect(output).toContain('credits: 6 until 2027-06-30')
})

test('a commit prints its progress', async () => {
  const output = await runImport('ambiguous-dates.csv', '--date-order=mdy', '--commit')
  expect(output).toContain('Processed 1 of 1')
})

test("server:admin imports a file from the caller's directory", async () => {
  const command = [
    '--import',
    'tsx',
    'server/admin.ts',
    'import-riders',
    'far-expiry.csv',
    '--commit',
  ]
  const callerDirectory = dirname(resolve(getFixturePath('far-expiry.csv')))
  await promisify(execFile)(process.execPath, command, {
    env: { ...process.env, ...studio.variables, INIT_CWD: callerDirectory },
  })
  expect(await readLots('seven@example.com')).toEqual([
    { remaining: 7, expiresAt: new Date('2090-03-25T20:59:59.999Z') },
  ])
})
