import { MINUTE } from '@nabda/core/rules/time'
import { expect, test } from 'vitest'
import { sharedStudio } from '../support/sharedStudio'
import { addProducts, report } from '../support/shop'

const studio = sharedStudio()

async function visit(path: string, init?: RequestInit) {
  const response = await fetch(studio.url + path, init)
  return { status: response.status, html: await response.text() }
}

const post = (form: Record<string, string>) =>
  visit('/delete-account', { method: 'POST', body: new URLSearchParams(form) })
const latestCode = () => /\d{6}/.exec(studio.mail.mails.at(-1).subject)[0]

async function reachConfirmation(email: string) {
  await post({ email })
  const { html } = await post({ email, code: latestCode() })
  return { html, proof: /name="proof" value="([^"]+)"/.exec(html)?.[1] }
}

test("the privacy page shows the studio's text as text, in her language", async () => {
  expect((await visit('/privacy')).html).toContain('keyed hash')
  const headers = { 'accept-language': 'ar-QA,en;q=0.8' }
  expect((await visit('/privacy', { headers })).html).toContain('<html lang="ar" dir="rtl">')
  expect((await visit('/privacy?lang=en', { headers })).html).toContain('<html lang="en"')

  await studio.db.updateTable('settings').set({ privacyText: '<b>Ours</b> & {{title}}' }).execute()
  expect((await visit('/privacy?lang=xx')).html).toContain(
    '&lt;b&gt;Ours&lt;&#x2F;b&gt; &amp; {{title}}',
  )
})

test('deleting on the web takes a code, shows the loss, and waits for her word', async () => {
  const rider = await studio.addRider({ credits: 3 })
  await rider.book(await studio.addClass())
  const { html, proof } = await reachConfirmation(` ${rider.email.toUpperCase()}`)
  expect(html).toContain('You lose 3 credits.')
  await rider.call('readMe')

  expect((await post({ proof })).html).toContain('Your account is deleted')
  expect(await rider.refusal('readMe')).toBe('401 signed_out')
})

test('a repeated confirmation gets the same page', async () => {
  const { proof } = await reachConfirmation((await studio.addRider()).email)
  await post({ proof })
  expect((await post({ proof })).html).toContain('Your account is deleted')
})

test('the confirmation page warns of a pending order', async () => {
  const rider = await studio.addRider()
  await report(rider, (await addProducts(studio)).five, 'pending')
  expect((await reachConfirmation(rider.email)).html).toContain('A payment is still processing')
})

test('"Keep my account" deletes nothing', async () => {
  const rider = await studio.addRider()
  const { proof } = await reachConfirmation(rider.email)
  expect((await post({ proof, cancel: '' })).html).toContain('Nothing was deleted')
  expect((await rider.call('readMe')).id).toBe(rider.id)
})

test('until the code is given, a known address and an unknown one get the same page', async () => {
  const { email } = await studio.addRider()
  const known = await post({ email })
  const unknown = await post({ email: 'nobody@example.com' })
  expect(unknown.html).toBe(known.html.replaceAll(email, 'nobody@example.com'))
  expect((await post({ email: 'nobody@example.com', code: latestCode() })).html).toContain(
    'No account',
  )
})

test('a sign-in code does not delete, and a deletion code does not sign in', async () => {
  const { email } = await studio.addRider()
  await studio.stranger.call('requestCode', { body: { email } })
  expect(await post({ email, code: latestCode() })).toMatchObject({
    status: 400,
    html: expect.stringContaining('That code is wrong'),
  })
  await post({ email })
  expect(await studio.stranger.refusal('verifyCode', { body: { email, code: latestCode() } })).toBe(
    '400 wrong_code',
  )
})

test('a confirmation that is altered or ten minutes old deletes nothing', async () => {
  const [rider, other] = await Promise.all([studio.addRider(), studio.addRider()])
  const { proof } = await reachConfirmation(rider.email)
  const [head, , signature] = proof.split('.')
  const claim = Buffer.from(JSON.stringify({ sub: other.id })).toString('base64url')
  expect((await post({ proof: [head, claim, signature].join('.') })).status).toBe(401)
  studio.clock.advance(10 * MINUTE)
  expect((await post({ proof })).html).toContain('nothing was deleted')
  await Promise.all([rider.call('readMe'), other.call('readMe')])
})

test('a mistyped address comes back as text, with the reason', async () => {
  const { status, html } = await post({ email: '"><i>noor' })
  expect(status).toBe(400)
  expect(html).toContain('value="&quot;&gt;&lt;i&gt;noor"')
  expect(html).toContain('Enter an e-mail address')
})
