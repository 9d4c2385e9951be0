import { expect, test } from '../support/app'
import { addBusyWeek } from '../support/busyWeek'
import { on, seatRiders } from '../support/manager'
import { inboxOf, mailsTo } from '../support/notices'
import { loseReply, openTab, tap } from '../support/phone'

const NEXT_WEEK = { query: { from: '2027-01-10', to: '2027-01-16' } }

async function openSchedule(openApp, staff) {
  const page = await openApp(staff)
  await openTab(page, 'Studio')
  await tap(page, 'Schedule')
  return page
}

test('acceptance check 10: staff cancel a class, and its 3 riders are refunded and told', async ({
  studio,
  openApp,
}) => {
  const staff = await studio.addRider({ role: 'staff' })
  const riders = await seatRiders(studio, await studio.addClass({ inHours: 9 }), {
    Noor: 1,
    Sara: 2,
    Reem: 3,
  })
  const page = await openSchedule(openApp, staff)

  await tap(page, /Climb.*3 of 24/)
  await tap(page, 'Cancel class')
  await expect(page.getByRole('dialog')).toContainText(
    /3 riders will be told.*Noor Ali.*Sara Ali.*Reem Ali/,
  )
  await expect(page.getByRole('checkbox', { name: /cancelled late/ })).toBeChecked()
  await tap(page, 'Cancel class and refund')
  await expect(page.getByRole('button', { name: /Climb.*Cancelled/ })).toBeVisible()

  await studio.runQueuedJobs()
  for (const rider of riders) {
    expect(await rider.balance()).toBe(1)
    expect(await inboxOf(rider)).toMatchObject([{ title: expect.stringMatching(/cancelled/i) }])
    expect(mailsTo(studio, rider)).toHaveLength(1)
  }
})

test("next week's 45 classes are published in four taps", async ({ studio, openApp }) => {
  const { staff } = await addBusyWeek(studio)
  const page = await openApp(staff)

  await openTab(page, 'Studio')
  await tap(page, 'Schedule')
  await tap(page, 'Copy week')
  await tap(page, 'Publish 45 classes')

  await expect(page.getByRole('heading', { name: 'Sunday, 10 Jan' })).toBeVisible()
  expect((await staff.call('listClasses', NEXT_WEEK)).classes).toHaveLength(45)
})

test('an earlier type needs no retyping, and a lost reply publishes the class once', async ({
  studio,
  openApp,
}) => {
  const { staff } = await addBusyWeek(studio)
  const page = await openSchedule(openApp, staff)
  await tap(page, 'Add class')
  await page.getByRole('radio', { name: 'Endurance' }).click()
  await page.getByRole('radio', { name: 'Dana' }).click()
  await page.getByLabel('Start time').fill('18:00')
  await expect(page.getByRole('alert')).toHaveText('The room has Climb at 6:30 PM.')
  await page.getByLabel('Date', { exact: true }).fill('2027-01-11')
  await page.getByLabel('Genres').fill('Pop، Khaleeji, Pop,')

  await loseReply(page, 'createClass')
  await tap(page, 'Publish class')
  await expect(page.getByRole('status')).toBeVisible()
  await tap(page, 'Publish class')

  await expect(page.getByRole('status')).toHaveText('Class published')
  expect((await staff.call('readSchedule', NEXT_WEEK)).classes).toMatchObject([
    {
      typeAr: 'تحمّل',
      durationMin: 60,
      startsAt: '2027-01-11T15:00:00.000Z',
      playlistTags: ['Pop', 'Khaleeji'],
    },
  ])
})

test('a new time shows who is told, and spares a playlist that changed meanwhile', async ({
  studio,
  openApp,
}) => {
  const staff = await studio.addRider({ role: 'staff' })
  const session = await studio.addClass({ inHours: 9 })
  await seatRiders(studio, session, { Noor: 1 })
  const page = await openSchedule(openApp, staff)
  await tap(page, /Climb/)
  await tap(page, 'Edit class')
  await page.getByLabel('Start time').fill('19:15')
  await staff.call('editClass', on(session, { playlistTitle: 'Night Drive' }))

  await tap(page, 'Back')
  await tap(page, 'Keep editing')
  await tap(page, 'Save')
  await expect(page.getByRole('dialog')).toContainText(/cancel for free.*Noor Ali/)
  await tap(page, 'Save and tell riders')

  await expect(page.getByRole('button', { name: /7:15 PM.*Climb/ })).toBeVisible()
  expect((await staff.call('readClass', { params: { id: session.id } })).playlistTitle).toBe(
    'Night Drive',
  )
})

test('a day is closed and reopened', async ({ studio, openApp }) => {
  const { staff } = await addBusyWeek(studio)
  const page = await openSchedule(openApp, staff)
  await tap(page, 'More changes')
  await tap(page, /^Close dates/)
  await page.getByLabel('First day').fill('2027-01-08')
  await tap(page, 'Cancel 4 classes')

  await expect(page.getByRole('button', { name: /Cancelled$/ })).toHaveCount(4)
  await tap(page, 'Reopen Friday, 8 Jan')
  await expect(page.getByRole('button', { name: 'Add a class on Friday, 8 Jan' })).toBeVisible()
})

test('the class form warns when its date is closed', async ({ studio, openApp }) => {
  const staff = await studio.addRider({ role: 'staff' })
  await studio.addClass()
  await staff.call('closeDates', { body: { from: '2027-01-12', to: '2027-01-12' } })
  const page = await openSchedule(openApp, staff)

  await tap(page, 'Add class')
  await page.getByLabel('Date', { exact: true }).fill('2027-01-12')

  await expect(page.getByText('The studio is closed that day.')).toBeVisible()
})

test("a swap assigns an instructor's classes to a substitute", async ({ studio, openApp }) => {
  await studio.addClass()
  await studio.addInstructor({ name: 'Dana' })
  const page = await openSchedule(openApp, await studio.addRider({ role: 'staff' }))

  await tap(page, 'More changes')
  await tap(page, /^Swap instructor/)
  await tap(page, /^Who is away/)
  await page.getByRole('radio', { name: 'Maya' }).click()
  await tap(page, /^Who covers/)
  await page.getByRole('radio', { name: 'Dana' }).click()
  await tap(page, 'Swap 1 class')

  await expect(page.getByRole('button', { name: /Climb Dana/ })).toBeVisible()
})
