import { expect, test } from '../support/app'
import { shown, tapRow } from '../support/deskScreens'
import { openTab, tap } from '../support/phone'

/** Opens My classes as the instructor of Climb. Another instructor teaches Sprint. */
async function openMyClasses(studio, openApp) {
  const account = await studio.addRider({ role: 'instructor', firstName: 'Maya' })
  const instructor = await studio.addInstructor({ userId: account.id })
  const session = await studio.addClass({ instructorId: instructor.id })
  await studio.addClass({ type: 'Sprint' })
  const page = await openApp(account)
  await openTab(page, 'My classes')
  await expect(shown(page, '0 riders')).toBeVisible()
  return { page, session }
}

test("My classes excludes other instructors' classes", async ({ studio, openApp }) => {
  const { page } = await openMyClasses(studio, openApp)

  await expect(page.getByRole('button', { name: 'Climb' })).toHaveCount(1)
  await expect(page.getByRole('button', { name: 'Sprint' })).toHaveCount(0)
})

test("an instructor's roster shows a new rider, read-only", async ({ studio, openApp }) => {
  const { page, session } = await openMyClasses(studio, openApp)
  const rider = await studio.addRider()
  await tapRow(page, 'Climb')
  await expect(shown(page, 'Nobody is booked')).toBeVisible()

  await rider.book(session, 7, true)

  await expect(shown(page, 'Aisha Rahman')).toBeVisible()
  await expect(shown(page, /^First ride$/)).toBeVisible()
  await expect(page.getByRole('button', { name: 'Aisha' })).toHaveCount(0)
})

test('an instructor edits the playlist of her class', async ({ studio, openApp }) => {
  const { page, session } = await openMyClasses(studio, openApp)
  const rider = await studio.addRider()

  await tapRow(page, 'Climb')
  await expect(shown(page, 'Nobody is booked')).toBeVisible()
  await tapRow(page, 'Afro House Ascent')
  await page.getByRole('textbox', { name: 'Playlist' }).fill('Khaleeji Heat')
  await tap(page, 'Save')

  await expect(page.getByRole('status')).toContainText('Saved')
  expect(await rider.call('readClass', { params: session })).toMatchObject({
    playlistTitle: 'Khaleeji Heat',
  })
})
