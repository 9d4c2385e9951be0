import { expect, test } from '../support/app'
import { crashPrivacyScreen } from '../support/brokenScreen'
import { failRoute, holdRoute, returnToApp, setOffline, tap } from '../support/phone'
import { shoot } from '../support/shoot'
import { askForCode, fillProfile, typeCode } from '../support/signInSteps'

test('the way in', async ({ studio, openApp }) => {
  const page = await openApp(null)
  await expect(page.getByText('Your first ride is free.')).toBeVisible()
  await shoot(page, 'signin-welcome')

  await setOffline(page, true)
  await shoot(page, 'signin-welcome-offline')
  await setOffline(page, false)

  const code = await askForCode(page, studio, 'noor.karim@example.com')
  await expect(page.getByText('Check your e-mail')).toBeVisible()
  await shoot(page, 'signin-code')

  await typeCode(page, code === '482913' ? '482914' : '482913')
  await expect(page.getByRole('alert')).toBeVisible()
  await shoot(page, 'signin-code-wrong')

  await typeCode(page, code)
  await expect(page.getByText('Welcome to Nabda')).toBeVisible()
  await shoot(page, 'signin-profile')

  await fillProfile(page, { 'Date of birth': '2012-05-01' })
  await tap(page, 'Continue')
  await expect(page.getByRole('alert')).toBeVisible()
  await shoot(page, 'signin-profile-too-young')

  await fillProfile(page)
  await tap(page, 'Continue')
  await expect(page.getByRole('button', { name: 'I accept' })).toBeVisible()
  await shoot(page, 'signin-waiver')
})

test('a waiver that does not load', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider({ blank: true }))
  await failRoute(page, 'readWaiver')
  const release = await holdRoute(page, 'readWaiver')
  await fillProfile(page)
  await tap(page, 'Continue')
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
  await shoot(page, 'signin-waiver-loading')

  await release()
  await expect(page.getByText("This didn't load")).toBeVisible()
  await shoot(page, 'signin-waiver-error')

  await setOffline(page, true)
  await tap(page, 'Try again')
  await expect(page.getByText('No connection')).toBeVisible()
  await shoot(page, 'signin-waiver-offline')
})

test('signed out by the server', async ({ studio, openApp }) => {
  const rider = await studio.addRider()
  const page = await openApp(rider)
  await expect(page.getByRole('tab', { name: 'Classes' })).toBeVisible()
  await rider.call('signOut', { body: { everywhere: true } })
  await returnToApp(page)
  await expect(page.getByText('You were signed out.')).toBeVisible()
  await shoot(page, 'signin-expired')
})

test('render error fallback', async ({ openApp }) => {
  const page = await openApp(null)
  await crashPrivacyScreen(page)
  await shoot(page, 'screen-failed')
})
