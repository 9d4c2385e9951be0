import { expect, test } from '../support/app'
import { openTab, tap } from '../support/phone'
import { addVirtualAuthenticator } from '../support/virtualAuthenticator'

async function signOutFromPasskeys(page) {
  await tap(page, 'Back')
  await tap(page, 'Sign out')
  await tap(page, 'Sign out of this phone')
}

test('a passkey is added, signs her in once per challenge, and stops when removed', async ({
  studio,
  openApp,
}) => {
  const rider = await studio.addRider()
  const page = await openApp(rider)
  await addVirtualAuthenticator(page)
  await openTab(page, 'Account')
  await tap(page, 'Passkeys')
  await tap(page, 'Add a passkey')
  await expect(page.getByText('Not used yet')).toBeVisible()
  await tap(page, 'Add a passkey')
  await expect(page.getByRole('status')).toContainText('may have one already')
  await signOutFromPasskeys(page)

  const [sent] = await Promise.all([
    page.waitForRequest(/\/auth\/passkey$/),
    tap(page, 'Use a passkey'),
  ])
  await openTab(page, 'Account')
  await expect(page.getByText(rider.email)).toBeVisible()
  expect(await studio.stranger.refusal('verifyPasskey', { body: sent.postDataJSON() })).toBe(
    '400 passkey_rejected',
  )

  await tap(page, 'Passkeys')
  await expect(page.getByText('Last used 7 Jan 2027')).toBeVisible()
  await tap(page, /^Remove, Passkey/)
  await tap(page, 'Remove passkey')
  await expect(page.getByText('Sign in without a code')).toBeVisible()
  await signOutFromPasskeys(page)
  await tap(page, 'Use a passkey')
  await expect(page.getByRole('status')).toContainText('That passkey was removed')
})
