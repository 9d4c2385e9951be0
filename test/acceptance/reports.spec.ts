import type { Page } from '@playwright/test'
import { test as base, expect } from '../support/app'
import { failRoute, holdRoute, openTab, setOffline, tap } from '../support/phone'
import { createReportFixture, parseCsv } from '../support/reports'
import { downloadExport, openReportScreen } from '../support/reportSteps'

/**
 * Two Monday classes with 3 rides on 20 bikes, QAR 1,300.50 of sales in the last 30 days, and
 * QAR 1,000 in the 30 days before. The phone is 11 hours behind the studio.
 */
const test = base.extend<{ reports: Page }>({
  async reports({ studio, openApp }, use) {
    const { staff, runClass, sellAt } = await createReportFixture(studio)
    const { id: instructorId } = await studio.addInstructor()
    const buyer = await studio.addRider({ firstName: 'نورة', lastName: 'الكواري' })
    const prospect = await studio.addRider({ firstName: 'Priya', email: 'priya@example.com' })
    await sellAt('2026-12-01 10:00', await studio.addRider(), { amountQar: '1000' })
    await runClass('2026-12-28 06:30', [{ rider: buyer, useTrial: true }], { instructorId })
    await sellAt('2026-12-29 10:00', buyer, { amountQar: '850.50' })
    await sellAt('2027-01-02 00:00', buyer)
    await runClass(
      '2027-01-04 06:30',
      [{ rider: buyer }, { rider: prospect, useTrial: true }, { status: 'no_show' }],
      { instructorId },
    )
    const page = await openApp(staff, { timezoneId: 'America/Los_Angeles' })
    await openReportScreen(page, 'Reports')
    await page.getByText('Worth a look').waitFor()
    await use(page)
  },
})

test('the overview compares sales with the previous period', async ({ reports }) => {
  await expect(reports.getByText('Net salesQAR 1,300.50Was QAR 1,000Up 30%')).toBeVisible()
})

test('a quiet time leads to its heatmap cell, in studio time', async ({ reports }) => {
  await tap(reports, /^Monday 6:30 AM runs 15% full/)
  await expect(
    reports.getByRole('img', { name: 'Monday 6:30 AM, 15% full, 2 classes' }),
  ).toBeVisible()
})

test('the Classes tab shows occupancy by instructor', async ({ reports }) => {
  await openTab(reports, 'Classes')
  await expect(reports.getByText('Maya15%2 classes · 3 rides')).toBeVisible()
})

test('the Classes tab shows the no-show rate', async ({ reports }) => {
  await openTab(reports, 'Classes')
  await expect(reports.getByText('25% of bookings')).toBeVisible()
})

test('the sales chart steps from its highest day to the next day', async ({ reports }) => {
  await openTab(reports, 'Sales')
  await expect(reports.getByTestId('chart-readout')).toHaveText('QAR 850.50Tue, 29 Dec')
  await tap(reports, 'Later')
  await expect(reports.getByTestId('chart-readout')).toHaveText('QAR 0Wed, 30 Dec')
})

test('tapping a column shows its day', async ({ reports }) => {
  await openTab(reports, 'Sales')
  await reports.getByTestId('chart-column').nth(24).click()
  await expect(reports.getByTestId('chart-readout')).toHaveText('QAR 450Sat, 2 Jan')
})

test('a follow-up list opens a profile and is still open on return', async ({ reports }) => {
  await tap(reports, /^1 trial rider hasn't bought/)
  await tap(reports, /Priya Rahman/)
  await expect(reports.getByText('priya@example.com')).toBeVisible()
  await tap(reports, 'Back')
  await expect(reports.getByText('Trial on Mon, 4 Jan')).toBeVisible()
})

test('a preset changes the period', async ({ reports }) => {
  await tap(reports, /^Last 30 days/)
  await reports.getByRole('radio', { name: 'Last month' }).click()
  await expect(reports.getByText('1 Dec – 31 Dec 2026')).toBeVisible()
  await expect(reports.getByText('QAR 1,850.50')).toBeVisible()
})

test('custom dates change the period', async ({ reports }) => {
  await tap(reports, /^Last 30 days/)
  await reports.getByLabel('First day').fill('2027-01-02')
  await tap(reports, 'Show these dates')
  await expect(reports.getByText('Net salesQAR 450Was QAR 850.50Down 47%')).toBeVisible()
})

test('a period over a year is rejected beside its field', async ({ reports }) => {
  await tap(reports, /^Last 30 days/)
  await reports.getByLabel('First day').fill('2025-01-01')
  await expect(reports.getByText('Choose a year or less.')).toBeVisible()
  await expect(reports.getByRole('button', { name: 'Show these dates' })).toBeDisabled()
})

test('old figures are hidden while another period loads', async ({ reports }) => {
  await holdRoute(reports, 'readReport')
  await tap(reports, /^Last 30 days/)
  await reports.getByRole('radio', { name: 'Last month' }).click()
  await expect(reports.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
  await expect(reports.getByText('1,300.50')).toHaveCount(0)
})

test('a loaded report stays readable offline', async ({ reports }) => {
  await setOffline(reports, true)
  await openTab(reports, 'Riders')
  await expect(reports.getByText('50% of those who rode have bought since.')).toBeVisible()
})

test('the orders export covers the selected period', async ({ reports }) => {
  await tap(reports, 'Export for Excel')
  const { fileName, bytes } = await downloadExport(reports, 'Orders')
  expect(fileName).toBe('nabda-orders-2026-12-09-to-2027-01-07.csv')
  expect(parseCsv(bytes)).toMatchObject([
    { Rider: 'نورة الكواري', 'Net sales (QAR)': '850.50' },
    { Rider: 'نورة الكواري', 'Net sales (QAR)': '450.00' },
  ])
})

test('a saved file keeps its byte-order mark', async ({ reports }) => {
  await tap(reports, 'Export for Excel')
  const { bytes } = await downloadExport(reports, 'Riders')
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf])
})

test('a refused export shows the reason', async ({ reports }) => {
  await failRoute(reports, 'exportCsv', 'export_busy')
  await tap(reports, 'Export for Excel')
  await tap(reports, 'Save: Attendance')
  await expect(reports.getByText('Other exports are still downloading.')).toBeVisible()
})

test('exports are disabled offline', async ({ reports }) => {
  await setOffline(reports, true)
  await tap(reports, 'Export for Excel')
  await expect(reports.getByRole('button', { name: 'Save: Orders' })).toBeDisabled()
})
