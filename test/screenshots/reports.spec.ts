import { test } from '../support/app'
import { failRoute, holdRoute, openTab, setOffline, tap } from '../support/phone'
import { seedReportHistory } from '../support/reportHistory'
import { createReportFixture } from '../support/reports'
import { openReportScreen } from '../support/reportSteps'
import { shoot } from '../support/shoot'

const TABS = ['Overview', 'Classes', 'Sales', 'Riders']
const VIEWPORTS = {
  // Tall enough to show a whole tab without scrolling.
  phone: { width: 390, height: 1400 },
  tablet: { width: 1180, height: 820 },
}

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test(`report tabs on a ${device}`, async ({ studio, openApp }) => {
    const { staff } = await seedReportHistory(studio)
    const page = await openApp(staff, { viewport })
    await openReportScreen(page, 'Reports')
    await page.getByText('Worth a look').waitFor()
    for (const tab of TABS) {
      await openTab(page, tab)
      await shoot(page, `reports-${device}-${tab.toLowerCase()}`)
    }
  })
}

test('report sheets', async ({ studio, openApp }) => {
  const { staff } = await seedReportHistory(studio)
  const page = await openApp(staff)
  await openReportScreen(page, 'Reports')
  const buttonsByScene = {
    period: /^Last 30 days/,
    exports: 'Export for Excel',
    'follow-up': /haven't bought/,
  }
  for (const [scene, button] of Object.entries(buttonsByScene)) {
    await tap(page, button)
    await shoot(page, `reports-${scene}`)
    await tap(page, 'Close')
  }
})

test('empty report', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider({ role: 'staff' }))
  await openReportScreen(page, 'Reports')
  await page.getByText('Worth a look').waitFor()
  for (const tab of TABS) {
    await openTab(page, tab)
    await shoot(page, `reports-empty-${tab.toLowerCase()}`)
  }
})

test('staff log', async ({ studio, openApp }) => {
  const { staff, runClass, sellAt } = await createReportFixture(studio)
  const rider = await studio.addRider({ firstName: 'Hessa', lastName: 'Al-Kuwari' })
  await sellAt('2027-01-07 17:40', rider)
  await runClass('2027-01-08 08:00', [{ rider }, { status: 'no_show' }])
  studio.clock.set('2027-01-08T07:15:00Z')
  await staff.call('cancelClass', { params: await studio.addClass(), body: {} })
  await staff.call('adjustCredits', {
    params: rider,
    body: { amount: 2, reason: 'Her pedal broke mid-class' },
  })
  const page = await openApp(staff)
  await openReportScreen(page, 'Staff log')
  await page.getByText('Cancelled a class').waitFor()
  await shoot(page, 'staff-log')
  await openTab(page, 'Riders')
  await page.getByText('Nothing logged yet').waitFor()
  await shoot(page, 'staff-log-empty')
})

for (const [screen, route, scene] of [
  ['Reports', 'readReport', 'reports'],
  ['Staff log', 'listStaffLog', 'staff-log'],
] as const) {
  test(`${screen} while loading`, async ({ studio, openApp }) => {
    const page = await openApp(await studio.addRider({ role: 'staff' }))
    await holdRoute(page, route)
    await openReportScreen(page, screen)
    await shoot(page, `${scene}-loading`)
  })

  test(`${screen} after an error`, async ({ studio, openApp }) => {
    const page = await openApp(await studio.addRider({ role: 'staff' }))
    await failRoute(page, route)
    await openReportScreen(page, screen)
    await page.getByRole('button', { name: 'Try again' }).waitFor()
    await shoot(page, `${scene}-error`)
  })

  test(`${screen} while offline`, async ({ studio, openApp }) => {
    const page = await openApp(await studio.addRider({ role: 'staff' }))
    await openTab(page, 'Studio')
    await setOffline(page, true)
    await openReportScreen(page, screen)
    await shoot(page, `${scene}-offline`)
  })
}
