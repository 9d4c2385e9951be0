import { expect, test } from '../support/app'
import { ask } from '../support/friends'
import { openInbox } from '../support/liveSteps'
import { openTab, readSetting, tap } from '../support/phone'
import { shown } from '../support/rideSteps'

const NOOR = { firstName: 'Noor', lastName: 'Karim', phone: '+97466123456', credits: 1 }

test('acceptance check 7: a friend who shares shows on the class card and on her bike', async ({
  studio,
  openApp,
}) => {
  const [aisha, noor] = await Promise.all([studio.addRider(), studio.addRider(NOOR)])
  await studio.addClass({ inHours: 13 })
  const [hers, noors] = await Promise.all([openApp(aisha), openApp(noor)])

  await openTab(hers, 'Friends')
  await openTab(hers, 'Add a friend')
  await hers.getByRole('textbox', { name: 'Phone number or friend code' }).fill('٦٦١٢ ٣٤٥٦')
  await tap(hers, 'Search')
  await expect(hers.getByText('Noor K.')).toBeVisible()
  await tap(hers, 'Send request')

  await openTab(noors, 'Friends, 1 new')
  await tap(noors, 'Accept Aisha R.')
  await tap(noors, 'Turn on sharing')
  await expect(noors.getByText('Let friends see your rides?')).toHaveCount(0)
  await openTab(noors, 'Classes')
  await tap(noors, /^Book/)
  await tap(noors, /^Bike 8,/)
  await tap(noors, 'Confirm')

  await openTab(hers, 'Classes')
  await expect(hers.getByRole('button', { name: /Climb.*1 friend/ })).toBeVisible()
  await tap(hers, /^Book/)
  const bike = hers.getByLabel(/^Bike 8,/)
  await expect(bike).toHaveText('NK')

  await noors.reload()
  await openTab(noors, 'Account')
  await noors.getByRole('switch', { name: 'Share my bookings' }).click()
  await expect(bike).toHaveText('8')
})

test('an invite goes from the picker to a booking on the next bike', async ({
  studio,
  openApp,
}) => {
  const aisha = await studio.addRider({ credits: 1, shareBookings: true })
  const noor = await studio.addRider({ ...NOOR, shareBookings: true })
  await studio.befriend(aisha, noor)
  await aisha.book(await studio.addClass({ inHours: 13 }), 16)
  const [hers, noors] = await Promise.all([openApp(aisha), openApp(noor)])

  await hers.getByText('Climb', { exact: true }).click()
  await tap(hers, 'Invite friend')
  await tap(hers, 'Invite Noor K.')
  await expect(hers.getByText('2 invites left for this class')).toBeVisible()

  await openTab(noors, 'Friends, 1 new')
  await expect(noors.getByRole('button', { name: /Aisha R\. invited you/ })).toBeVisible()
  await tap(noors, /^Book, Climb, Today/)
  await tap(noors, 'Confirm')
  await expect(hers.getByText('Booked · bike 15')).toBeVisible()
})

test("a friend's class is one tap from its map, and blocking her hides it at once", async ({
  studio,
  openApp,
}) => {
  const aisha = await studio.addRider({ credits: 1 })
  const noor = await studio.addRider({ ...NOOR, shareBookings: true })
  await studio.befriend(aisha, noor)
  await noor.book(await studio.addClass(), 8)
  const page = await openApp(aisha)

  await openTab(page, 'Friends')
  await tap(page, /Noor K\./)
  await tap(page, /^Book, Climb/)
  await expect(page.getByLabel(/^Bike 8,/)).toHaveText('NK')
  await tap(page, 'Back')
  await tap(page, 'Block')
  await tap(page, 'Block Noor')
  await expect(page.getByText('Better with a friend')).toBeVisible()
  await tap(page, 'Unblock, Noor K.')
  await expect(page.getByText('Noor K.')).toHaveCount(0)
})

test('she declines a request, renews her code and shares the new one', async ({
  studio,
  openApp,
}) => {
  const aisha = await studio.addRider({ friendCode: 'ABCD2345' })
  await ask(await studio.addRider(NOOR), aisha)
  const page = await openApp(aisha)
  await openTab(page, 'Friends')
  await tap(page, 'Decline Noor K.')
  await tap(page, 'Decline')
  await expect(page.getByText('Noor K.')).toHaveCount(0)

  await openTab(page, 'Add a friend')
  await tap(page, 'New code')
  await tap(page, 'Get a new code')
  await expect(page.getByText('ABCD 2345')).toHaveCount(0)
  await tap(page, 'Share code')
  const shared = await readSetting(page, 'sharedText')
  expect(shared.replaceAll(' ', '')).toContain((await aisha.call('readMe')).friendCode)
})

test('a friend request notice opens the request when the tab was left on Add a friend', async ({
  studio,
  openApp,
}) => {
  const aisha = await studio.addRider()
  await ask(await studio.addRider(NOOR), aisha)
  await studio.runQueuedJobs()
  const page = await openApp(aisha)
  for (const tabName of ['Friends', 'Add a friend', 'Account']) await openTab(page, tabName)
  await openInbox(page)

  await tap(page, /Noor/)

  await expect(page.getByRole('button', { name: 'Accept Noor K.' })).toBeVisible()
})

test('a search result stops reading as pending once the request is accepted', async ({
  studio,
  openApp,
}) => {
  const [aisha, noor] = await Promise.all([studio.addRider(), studio.addRider(NOOR)])
  const page = await openApp(aisha)
  await openTab(page, 'Friends')
  await openTab(page, 'Add a friend')
  await page.getByRole('textbox').fill(NOOR.phone)
  await tap(page, 'Search')
  await tap(page, 'Send request')
  await expect(shown(page, 'Waiting for her answer')).toBeVisible()

  await ask(noor, aisha)

  await expect(shown(page, 'Waiting for her answer')).toHaveCount(0)
})
