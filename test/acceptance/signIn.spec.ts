import { expect, test } from '../support/app'
import { tap } from '../support/phone'
import { askForCode, fillProfile, latestCode, signInByCode, typeCode } from '../support/signInSteps'

const inArabicDigits = (text: string) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)])

test('a new rider signs in, sets up her profile and accepts the waiver', async ({
  studio,
  openApp,
}) => {
  const page = await openApp(null)
  await signInByCode(page, studio, ' Noor.Karim@Example.com ')
  await fillProfile(page, { Phone: inArabicDigits('5512 3456') })
  await tap(page, 'Continue')
  await tap(page, 'I accept')

  await expect(page.getByRole('tab', { name: 'Classes' })).toBeVisible()
  expect(await studio.db.selectFrom('users').selectAll().execute()).toMatchObject([
    {
      email: 'noor.karim@example.com',
      firstName: 'Noor',
      phone: '+97455123456',
      dob: '1998-03-14',
      womanConfirmed: true,
      waiverVersion: 1,
    },
  ])
  await page.reload()
  await expect(page.getByRole('tab', { name: 'Classes' })).toBeVisible()
})

test('a mistyped address or code is named, and a pasted code in Arabic digits works', async ({
  studio,
  openApp,
}) => {
  const rider = await studio.addRider()
  const page = await openApp(null)
  await page.getByRole('textbox', { name: 'E-mail' }).fill('noor@')
  await tap(page, 'Send me a code')
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address')

  const code = await askForCode(page, studio, rider.email)
  await typeCode(page, code === '000000' ? '000001' : '000000')
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.')

  await typeCode(page, inArabicDigits(` ${code.slice(0, 3)} ${code.slice(3)} `))
  await expect(page.getByRole('tab', { name: 'Classes' })).toBeVisible()
})

test('she can change the address, and ask for a new code after a wait', async ({
  studio,
  openApp,
}) => {
  const page = await openApp(null)
  await page.clock.install()
  await askForCode(page, studio, 'nor@example.com')
  await tap(page, 'Use another address')
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue('nor@example.com')
  await askForCode(page, studio, 'noor@example.com')
  await expect(page.getByRole('button', { name: /^Send a new code in/ })).toBeDisabled()

  studio.clock.advance(31_000)
  await page.clock.fastForward(31_000)
  await tap(page, 'Send a new code')
  await expect(page.getByRole('status')).toHaveText('A new code is on its way.')
  expect(studio.mail.mails.map(({ to }) => to)).toEqual([
    'nor@example.com',
    'noor@example.com',
    'noor@example.com',
  ])

  await typeCode(page, latestCode(studio))
  await expect(page.getByText('Signed in as noor@example.com')).toBeVisible()
})

test("her age counts on the studio's date, whatever the phone's", async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider({ blank: true }), {
    timezoneId: 'America/Los_Angeles',
  })
  await tap(page, 'Continue')
  await expect(page.getByRole('alert')).toHaveCount(6)

  await fillProfile(page, { 'Date of birth': '2011-01-08' })
  await expect(page.getByRole('alert')).toHaveText('You must be 16 or over to ride with us.')

  await page.getByLabel('Date of birth').fill('2011-01-07')
  await tap(page, 'Continue')
  await expect(page.getByRole('button', { name: 'I accept' })).toBeVisible()
})

test('browsing needs no waiver', async ({ studio, openApp }) => {
  await studio.addClass({ inHours: 3 })
  const rider = await studio.addRider({ waiverVersion: null, waiverAcceptedAt: null })
  const page = await openApp(rider)
  await tap(page, 'Look around first')

  await expect(page.getByRole('tab', { name: 'Classes' })).toBeVisible()
  expect(await rider.call('readMe')).toMatchObject({ waiverCurrent: false })
})

test('Arabic chosen on Welcome turns the layout, is kept, and reaches her e-mail', async ({
  studio,
  openApp,
}) => {
  const rider = await studio.addRider()
  const page = await openApp(null)
  await tap(page, 'العربية')
  await expect(page.locator('.app > [dir=rtl]')).toBeVisible()
  await page.reload()

  await page.getByRole('textbox').fill(rider.email)
  await tap(page, 'أرسلوا لي الرمز')
  await expect(page.getByText('تفقّدي بريدكِ')).toBeVisible()
  expect(studio.mail.mails[0].subject).toMatch(/[\u0620-\u064a]/)
  await page.getByRole('textbox').fill(latestCode(studio))

  await expect(page.getByRole('tab', { name: 'الحصص' })).toBeVisible()
  await expect.poll(async () => (await rider.call('readMe')).language).toBe('ar')
})

test('each role has its own tabs', async ({ studio, openApp }) => {
  const shared = ['Classes', 'Bookings', 'Friends', 'Account']
  const extra = { rider: [], instructor: ['My classes'], staff: ['Studio'] }
  for (const role of ['rider', 'instructor', 'staff'] as const) {
    const page = await openApp(await studio.addRider({ role }))
    await expect(page.getByRole('tablist').last().getByRole('tab')).toHaveText([
      ...shared,
      ...extra[role],
    ])
  }
})

test('an error in a field that cannot take focus is also shown in a toast', async ({
  studio,
  openApp,
}) => {
  const page = await openApp(null, { viewport: { width: 320, height: 568 } })
  await signInByCode(page, studio, 'noor@example.com')
  await fillProfile(page, { 'Date of birth': '' })

  await tap(page, 'Continue')

  await expect(page.getByRole('status')).toHaveText('Check the marked fields.')
})
