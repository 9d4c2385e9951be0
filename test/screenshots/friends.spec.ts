import { expect, test } from '../support/app'
import { ask, byId, inviteTo } from '../support/friends'
import { openTab, setOffline, tap } from '../support/phone'
import { shoot } from '../support/shoot'
import type { Studio } from '../support/studio'

async function addCircle(studio: Studio) {
  const her = await studio.addRider({ credits: 3, friendCode: 'KQ7M4XWD' })
  const [noor, sara, hessa, priya, maryam, reem, dana, lina] = await Promise.all(
    [
      'Noor Karim',
      'Sara Amin',
      'Hessa Ali',
      'Priyadarshini Nair',
      'مريم كمال',
      'Reem Saleh',
      'Dana Haddad',
      'Lina Farouk',
    ].map((name, index) => {
      const [firstName, lastName] = name.split(' ')
      return studio.addRider({ firstName, lastName, credits: 3, shareBookings: index < 3 })
    }),
  )
  for (const friend of [noor, sara, hessa, priya, maryam]) await studio.befriend(her, friend)
  const climb = await studio.addClass({ inHours: 9.5 })
  const rhythm = await studio.addClass({ inHours: 32, type: 'Rhythm', typeAr: 'إيقاع' })
  await Promise.all([
    noor.book(climb, 8),
    noor.book(rhythm, 8),
    sara.book(rhythm, 16),
    her.book(rhythm, 7),
  ])
  await Promise.all([ask(reem, her), ask(her, dana), her.call('blockRider', byId(lina))])
  await noor.call('sendInvite', inviteTo(climb, her))
  await her.call('sendInvite', inviteTo(climb, sara))
  return her
}

test('her friends', async ({ studio, openApp }) => {
  const page = await openApp(await addCircle(studio))
  await openTab(page, 'Friends')
  await expect(page.getByText('Reem S.')).toBeVisible()
  await shoot(page, 'friends')
  await tap(page, 'Decline Reem S.')
  await shoot(page, 'friends-decline')
  await tap(page, 'Close')
  await page.getByText('Lina F.').scrollIntoViewIfNeeded()
  await setOffline(page, true)
  await shoot(page, 'friends-offline')
  await setOffline(page, false)

  await tap(page, /^(NK )?Noor K\./)
  await shoot(page, 'friends-rides')
  await setOffline(page, true)
  await shoot(page, 'friends-rides-offline')
  await setOffline(page, false)
  await tap(page, 'Block')
  await shoot(page, 'friends-block')
  await tap(page, 'Stay friends')
  await tap(page, 'Back')
  await tap(page, /Priyadarshini/)
  await shoot(page, 'friends-rides-private')
})

test('the invite picker', async ({ studio, openApp }) => {
  const page = await openApp(await addCircle(studio))
  await page.getByText('Climb', { exact: true }).click()
  await tap(page, 'Invite friend')
  await expect(page.getByText('Invited', { exact: true })).toBeVisible()
  await shoot(page, 'friends-invite')
})

test('before her first friend', async ({ studio, openApp }) => {
  await studio.addRider({ firstName: 'Noor', lastName: 'Karim', phone: '+97466123456' })
  await studio.addClass({ inHours: 9.5 })
  const page = await openApp(await studio.addRider({ friendCode: 'KQ7M4XWD' }))
  await openTab(page, 'Friends')
  await expect(page.getByText('Better with a friend')).toBeVisible()
  await shoot(page, 'friends-empty')

  await tap(page, 'Add a friend')
  for (const [typed, shown, scene] of [
    ['6612 3456', 'Noor K.', 'found'],
    ['ABCD 2345', 'No rider found', 'nobody'],
    ['Noor', 'Enter her whole phone number', 'invalid'],
  ]) {
    await page.getByRole('textbox').fill(typed)
    await tap(page, 'Search')
    await expect(page.getByText(shown)).toBeVisible()
    await shoot(page, `friends-search-${scene}`)
  }

  await openTab(page, 'Classes')
  await page.getByText('Climb', { exact: true }).click()
  await tap(page, 'Invite friend')
  await expect(page.getByText('Nobody to invite yet')).toBeVisible()
  await shoot(page, 'friends-invite-empty')
  await page.getByRole('button', { name: 'Add a friend' }).last().click()
  await tap(page, 'New code')
  await shoot(page, 'friends-renew-code')
})

test("a friend's page after she ends the friendship", async ({ studio, openApp }) => {
  const [rider, friend] = await Promise.all([
    studio.addRider(),
    studio.addRider({ firstName: 'Noor' }),
  ])
  await studio.befriend(rider, friend)
  const page = await openApp(rider)
  await openTab(page, 'Friends')
  await tap(page, /Noor R\./)
  await friend.call('removeFriend', byId(rider))
  await expect(page.getByText('You are no longer friends')).toBeVisible()
  await shoot(page, 'friends-rides-gone')
})
