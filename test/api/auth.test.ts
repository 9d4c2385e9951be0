import { DAY, MINUTE } from '@nabda/core/rules/time'
import { beforeEach, expect, test } from 'vitest'
import { createClient } from '../support/client'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
beforeEach(() => studio.db.deleteFrom('rateLimits').execute())

async function codeFor(email) {
  await studio.stranger.call('requestCode', { body: { email } })
  return studio.mail.mails.at(-1).subject.match(/\d{6}/)[0]
}
const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0')
const verify = (email, code) => studio.stranger.call('verifyCode', { body: { email, code } })
const refused = (email, code) => studio.stranger.refusal('verifyCode', { body: { email, code } })

test('a code sent by SMTP signs a new rider in, once, however she types her address', async () => {
  const code = await codeFor(' Noor@Example.com ')
  expect(studio.mail.mails.at(-1).to).toBe('noor@example.com')

  const arabic = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])
  const { token, user } = await verify('NOOR@example.com', arabic)

  expect(user).toMatchObject({ email: 'noor@example.com', role: 'rider', shareBookings: false })
  expect(await createClient(studio.url, token).call('readMe')).toEqual(user)
  expect(await refused('noor@example.com', code)).toBe('400 wrong_code')
  expect((await verify('noor@example.com', await codeFor('noor@example.com'))).user.id).toBe(
    user.id,
  )
})

test('a code used five times at once signs in once', async () => {
  const body = { email: 'twice@example.com', code: await codeFor('twice@example.com') }
  const answers = await Promise.all(
    [1, 2, 3, 4, 5].map(() => studio.stranger.attempt('verifyCode', { body })),
  )
  expect(answers.filter(({ ok }) => ok)).toHaveLength(1)
})

test('neither codes nor tokens are stored', async () => {
  const { token } = await studio.addRider()
  const code = await codeFor('hashed@example.com')
  const codes = await studio.db.selectFrom('oneTimeCodes').selectAll().execute()
  const sessions = await studio.db.selectFrom('sessions').selectAll().execute()
  expect(codes.some((row) => row.codeHash.includes(code) || row.emailHash.includes('hashed'))).toBe(
    false,
  )
  expect(
    sessions.some(
      ({ tokenHash }) => tokenHash.includes(token) || tokenHash.toString('base64url') === token,
    ),
  ).toBe(false)
})

test('a code lasts ten minutes', async () => {
  const [early, late] = [await codeFor('early@example.com'), await codeFor('late@example.com')]
  studio.clock.advance(10 * MINUTE - 1)
  await verify('early@example.com', early)
  studio.clock.advance(1)
  expect(await refused('late@example.com', late)).toBe('400 wrong_code')
})

test.each([
  [4, true],
  [5, false],
])('after %i wrong tries, the right code works: %s', async (tries, works) => {
  const email = `tries${tries}@example.com`
  const code = await codeFor(email)
  for (let n = 0; n < tries; n++) expect(await refused(email, wrong(code))).toBe('400 wrong_code')
  expect((await studio.stranger.attempt('verifyCode', { body: { email, code } })).ok).toBe(works)
})

test("a new code does not reset the day's failures", async () => {
  const email = 'guessed@example.com'
  for (let round = 0; round < 4; round++) {
    const code = await codeFor(email)
    for (let n = 0; n < 5; n++) await refused(email, wrong(code))
  }
  expect(await refused(email, await codeFor(email))).toBe('429 too_often')
})

test('sends to one address are limited across servers', async () => {
  const other = createClient((await studio.addServer()).url)
  const body = { email: 'often@example.com' }
  for (const client of [studio.stranger, other, studio.stranger, other, other]) {
    await client.call('requestCode', { body })
  }
  expect(await studio.stranger.refusal('requestCode', { body })).toBe('429 too_often')
})

test('one network gets 600 codes an hour, whatever its forwarded-for header says', async () => {
  await codeFor('first@example.com')
  await studio.db
    .updateTable('rateLimits')
    .set({ points: 599 })
    .where('key', 'like', 'network-sends%')
    .execute()
  await codeFor('last@example.com')

  const request = { body: { email: 'over@example.com' } }
  const headers = { 'x-forwarded-for': '203.0.113.9' }
  expect(await studio.stranger.refusal('requestCode', request, { headers })).toBe('429 too_often')
})

test('with the mail server down she is told so, and the try is not counted', async () => {
  await studio.mail.stop()
  const body = { email: 'outage@example.com' }
  for (let n = 0; n < 6; n++) {
    expect(await studio.stranger.refusal('requestCode', { body })).toBe('503 mail_unavailable')
  }
  await studio.mail.resume()
  await verify(body.email, await codeFor(body.email))
})

test('signing out ends this session, or all of hers', async () => {
  const rider = await studio.addRider()
  const signInAgain = async () =>
    createClient(studio.url, (await verify(rider.email, await codeFor(rider.email))).token)
  const [second, third] = [await signInAgain(), await signInAgain()]

  await rider.call('signOut', { body: {} })
  expect(await rider.refusal('readMe')).toBe('401 signed_out')

  await second.call('signOut', { body: { everywhere: true } })
  expect(await third.refusal('readMe')).toBe('401 signed_out')
})

test('a session in use is renewed, and an idle one ends', async () => {
  const [regular, absent] = [await studio.addRider(), await studio.addRider()]
  for (let visit = 0; visit < 3; visit++) {
    studio.clock.advance(100 * DAY)
    await regular.call('readMe')
  }
  expect(await absent.refusal('readMe')).toBe('401 signed_out')
})
