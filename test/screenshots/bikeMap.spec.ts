import { expect, test } from '../support/app'
import { failRoute, setOffline, tap } from '../support/phone'
import { addBusyDay } from '../support/rideScenes'
import { bike, classCard, expectBooked, openMap, shown } from '../support/rideSteps'
import { shoot } from '../support/shoot'

test('choosing a bike', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 4, trialUsed: true })
  await addBusyDay(studio, rider)
  await studio.db
    .updateTable('settings')
    .set({
      address: 'Marina Promenade, Lusail',
      addressAr: 'ممشى المارينا، لوسيل',
      firstVisitNotes:
        'Come 15 minutes early and we will set up your bike. Shoes and towels are on us.',
      firstVisitNotesAr: 'احضري قبل الموعد بربع ساعة لنضبط دراجتكِ. الأحذية والمناشف علينا.',
    })
    .execute()
  const page = await openApp(rider)
  await openMap(page)
  await expect(bike(page, 9)).toBeVisible()
  await shoot(page, 'map')
  await tap(page, 'List the free bikes')
  await shoot(page, 'map-list')
  await tap(page, 'Close')
  await bike(page, 9).click()
  await shoot(page, 'map-chosen')

  const recover = await failRoute(page, 'createBooking', 'bike_taken')
  await tap(page, 'Confirm')
  await expect(shown(page, 'Bike just taken')).toBeVisible()
  await shoot(page, 'map-just-taken')
  recover()

  await bike(page, 10).click()
  await tap(page, 'Confirm')
  await expectBooked(page, 10)
  await shoot(page, 'map-confirmed')
  await tap(page, 'Done')
  await tap(page, /^Bike 10: Climb/)
  await bike(page, 17).click()
  await tap(page, 'Add bike 17 to favourites')
  await expect(bike(page, 17)).toHaveAccessibleName(/favourite/)
  await shoot(page, 'map-change-bike')
})

test('a large room, with a credit and the trial', async ({ studio, openApp }) => {
  await studio.addClass({ room: await studio.addRoom({ bikes: 60, cols: 12 }) })
  const page = await openApp(await studio.addRider({ credits: 1 }))
  await openMap(page)
  await bike(page, 18).click()
  await shoot(page, 'map-large-room')
  await page.setViewportSize({ width: 820, height: 1180 })
  await shoot(page, 'map-tablet')
})

test('a map that cannot load', async ({ studio, openApp }) => {
  await studio.addClass()
  const page = await openApp(await studio.addRider())
  await failRoute(page, 'readBikeMap')
  await openMap(page)
  await expect(shown(page, "This didn't load")).toBeVisible()
  await shoot(page, 'map-error')
  await tap(page, 'Back')
  await setOffline(page, true)
  await classCard(page).click()
  await tap(page, 'Choose bike')
  await expect(shown(page, 'No connection')).toBeVisible()
  await shoot(page, 'map-offline')
})

test('a first-time rider on a poor connection', async ({ studio, openApp }) => {
  await studio.addClass()
  const page = await openApp(await studio.addRider())
  await openMap(page)
  await bike(page, 9).click()
  await shoot(page, 'map-trial')
  await setOffline(page, true)
  await shoot(page, 'map-offline-cached')
})

test('a map that cannot be confirmed', async ({ studio, openApp }) => {
  const rider = await studio.addRider({ credits: 1, trialUsed: true })
  await rider.book(await studio.addClass({ type: 'Express', inHours: 48.5 }))
  await studio.addClass()
  await studio.addClass({ type: 'Rhythm', inHours: 52 })
  const page = await openApp(rider)
  await openMap(page)
  await expect(page.getByRole('alert')).toBeVisible()
  await shoot(page, 'map-overlap')
  await tap(page, 'Back')
  await openMap(page, 'Rhythm')
  await bike(page, 9).click()
  await shoot(page, 'map-no-credit')
})
