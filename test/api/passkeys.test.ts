import { MINUTE } from '@nabda/core/rules/time'
import { expect, test } from 'vitest'
import { readEnvironment } from '../../server/environment'
import { createAuthenticator } from '../support/authenticator'
import { createClient } from '../support/client'
import { byId } from '../support/friends'
import { mailsTo } from '../support/notices'
import { sharedStudio } from '../support/sharedStudio'

const FINGERPRINT = Array(32).fill('FB').join(':')
const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s'

const studio = sharedStudio({
  env: { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_SHA256: ` ${FINGERPRINT.toLowerCase()}, ` },
})

const challenge = () => studio.stranger.call('beginPasskeySignIn')
const refusalOf = (body: unknown) => studio.stranger.refusal('verifyPasskey', { body })

async function addHolder() {
  const rider = await studio.addRider()
  const phone = createAuthenticator()
  const passkey = await rider.call('addPasskey', {
    body: phone.create(await rider.call('beginPasskey')),
  })
  return { rider, phone, passkey }
}

test('a passkey signs her in with no address, from the site or the Android app', async () => {
  const { rider, phone, passkey } = await addHolder()
  expect(passkey).toMatchObject({ provider: 'Apple Passwords', lastUsedAt: null })
  for (const origin of ['http://localhost', ANDROID_ORIGIN]) {
    const { token } = await studio.stranger.call('verifyPasskey', {
      body: phone.get(await challenge(), { origin }),
    })
    expect((await createClient(studio.url, token).call('readMe')).id).toBe(rider.id)
  }
  expect((await rider.call('listPasskeys')).passkeys).toEqual([
    { ...passkey, lastUsedAt: passkey.createdAt },
  ])
})

test('adding a passkey sends an e-mail to the account', async () => {
  const { rider } = await addHolder()
  await studio.runQueuedJobs()
  expect(mailsTo(studio, rider)).toMatchObject([
    {
      subject: 'A passkey was added to your Nabda account',
      text: expect.stringContaining('7 Jan'),
    },
  ])
})

test('it asks for a resident, verified ES256 or RS256 key that she does not have yet', async () => {
  const { rider, phone } = await addHolder()
  expect((await rider.call('beginPasskey')).options).toMatchObject({
    rp: { id: 'localhost' },
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    pubKeyCredParams: [{ alg: -7 }, { alg: -257 }],
    excludeCredentials: [{ id: phone.id }],
  })
})

test('a challenge works once, even when replayed at the same instant', async () => {
  const { phone } = await addHolder()
  const body = phone.get(await challenge())
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => studio.stranger.attempt('verifyPasskey', { body })),
  )
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400, 400, 400])
  expect(await refusalOf(body)).toBe('400 passkey_rejected')
})

test('a challenge must be ours, fresh, and meant for this ceremony and this rider', async () => {
  const { rider, phone } = await addHolder()
  const other = await studio.addRider()
  const stale = await challenge()
  studio.clock.advance(5 * MINUTE)
  for (const ceremony of [
    stale,
    { options: { challenge: 'bWFkZS11cA' } },
    await rider.call('beginPasskey'),
  ]) {
    expect(await refusalOf(phone.get(ceremony))).toBe('400 passkey_rejected')
  }
  for (const ceremony of [await challenge(), await other.call('beginPasskey')]) {
    const body = createAuthenticator().create(ceremony)
    expect(await rider.refusal('addPasskey', { body })).toBe('400 passkey_rejected')
  }
})

test.each([{ origin: 'https://other.example' }, { rpId: 'other.example' }, { verified: false }])(
  'both ceremonies refuse %j',
  async (quirks) => {
    const { rider, phone } = await addHolder()
    expect(await refusalOf(phone.get(await challenge(), quirks))).toBe('400 passkey_rejected')
    const body = createAuthenticator().create(await rider.call('beginPasskey'), quirks)
    expect(await rider.refusal('addPasskey', { body })).toBe('400 passkey_rejected')
  },
)

test("another key's signature, a counter that goes back and noise are refused", async () => {
  const { rider, phone } = await addHolder()
  expect(await refusalOf({ ...createAuthenticator().get(await challenge()), id: phone.id })).toBe(
    '400 passkey_rejected',
  )
  await studio.stranger.call('verifyPasskey', {
    body: phone.get(await challenge(), { counter: 5 }),
  })
  expect(await refusalOf(phone.get(await challenge(), { counter: 4 }))).toBe('400 passkey_rejected')
  const body = { id: 'AAAA', response: { clientDataJSON: 'AAAA', attestationObject: 'AAAA' } }
  expect(await rider.refusal('addPasskey', { body })).toBe('400 passkey_rejected')
})

test('a passkey belongs to one rider, who alone can remove it', async () => {
  const { rider, phone, passkey } = await addHolder()
  const other = await studio.addRider()
  expect(
    await other.refusal('addPasskey', { body: phone.create(await other.call('beginPasskey')) }),
  ).toBe('409 passkey_exists')
  expect(await other.refusal('removePasskey', byId(passkey))).toBe('404 not_found')
  await rider.call('removePasskey', byId(passkey))
  expect(await refusalOf(phone.get(await challenge()))).toBe('404 passkey_unknown')
})

test('she can keep ten', async () => {
  const rider = await studio.addRider()
  for (let added = 0; added < 10; added++) {
    await rider.call('addPasskey', {
      body: createAuthenticator().create(await rider.call('beginPasskey')),
    })
  }
  expect(await rider.refusal('beginPasskey')).toBe('409 passkey_limit')
})

test('a passkey does not get a deactivated rider in', async () => {
  const { rider, phone } = await addHolder()
  await studio.db
    .updateTable('users')
    .set({ deactivatedAt: new Date() })
    .where('id', '=', rider.id)
    .execute()
  expect(await refusalOf(phone.get(await challenge()))).toBe('403 account_deactivated')
})

test('the well-known files name the two apps', async () => {
  const [apple, android] = await Promise.all(
    ['apple-app-site-association', 'assetlinks.json'].map((name) =>
      fetch(`${studio.url}/.well-known/${name}`),
    ),
  )
  expect(apple.headers.get('content-type')).toContain('application/json')
  expect(await apple.json()).toEqual({ webcredentials: { apps: ['ABCDE12345.qa.nabda.app'] } })
  expect(await android.json()).toEqual([
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: 'qa.nabda.app',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ])
})

test('the server will not start on the public debug key', () => {
  const ANDROID_CERT_SHA256 =
    'FA:C6:17:45:DC:09:03:78:6F:B9:ED:E6:2A:96:2B:39:9F:73:48:F0:BB:6F:89:9B:83:32:66:75:91:03:3B:9C'
  expect(() => readEnvironment({ ...studio.variables, ANDROID_CERT_SHA256 })).toThrow(
    'public debug key',
  )
})
