import { test } from '../support/app'
import { buildCsv, buildLargeCsv, holdSignUp } from '../support/imports'
import { chooseFile, confirmImport, openImporter } from '../support/importSteps'
import { openTab, setOffline, tap } from '../support/phone'
import { shoot } from '../support/shoot'

const HEADER = 'Client Name,Email,Mobile phone,Remaining,Exp. Date,Account Balance'
const VALID_ROWS = [
  'نورة الكواري,noora@example.com,5512 3456,4,2027-03-25,0.00',
  '"Al-Mannai, Maryam",maryam.almannai@example.com,6677 8899,Unlimited,2027-02-01,0.00',
  'Priya Nair,priya@example.com,,0,,0.00',
  'Hessa Ali,hessa@example.com,3344 5566,10,2027-05-20,0.00',
]
const PROBLEM_ROWS = [
  'Reem Saleh,,5500 1122,3,2027-03-25,0.00',
  'Sara Amin,sara@example.com,9.75E+10,2,2027-03-25,0.00',
  'Lulwa Ali,hessa@example.com,,5,2027-03-25,0.00',
  'Dana Haddad,dana@example.com,,1,2026-11-30,0.00',
  'Aisha Rahman,aisha@example.com,,-2,2027-03-25,-190.00',
]

test('choosing a file', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider({ role: 'staff' }))
  await openImporter(page)
  await page.getByText('Bring your clients over').waitFor()
  await shoot(page, 'imports-start')

  await chooseFile(page, Buffer.from('504b030414000600', 'hex'))
  await page.getByText('This is a workbook').waitFor()
  await shoot(page, 'imports-refused')

  const openRows = ['Reem Saleh,reem@example.com,,3,03/04/2027,', 'Sara Amin,sara@example.com,,2,,']
  await chooseFile(page, buildCsv(HEADER, ...VALID_ROWS, ...openRows), 'Choose another file')
  await page.getByText('Which day is').waitFor()
  await shoot(page, 'imports-questions')
})

test('previewing and importing', async ({ studio, openApp }) => {
  await studio.addRider({ email: 'noora@example.com', firstName: 'نورة', lastName: 'الكواري' })
  const page = await openApp(await studio.addRider({ role: 'staff' }))
  await openImporter(page)
  await chooseFile(page, buildCsv(HEADER, ...VALID_ROWS, ...PROBLEM_ROWS))
  await page.getByText('This is a preview.').waitFor()
  await shoot(page, 'imports-problems')
  await openTab(page, 'Columns')
  await setOffline(page, true)
  await shoot(page, 'imports-columns-offline')
  await setOffline(page, false)
  await openTab(page, 'Riders')
  await shoot(page, 'imports-riders')
  await tap(page, 'Import 6 riders')
  await shoot(page, 'imports-confirm')
  await tap(page, 'Import now')
  await page.getByText('Import complete').waitFor()
  await shoot(page, 'imports-result')
})

test('a long import', async ({ studio, openApp }) => {
  const page = await openApp(await studio.addRider({ role: 'staff' }))
  await openImporter(page)
  await chooseFile(page, buildLargeCsv(2400, 'example.com'))
  const signUp = await holdSignUp(studio, 'rider1500@example.com')
  try {
    await confirmImport(page)
    await page.getByText('1,500 of 2,400').waitFor()
    await shoot(page, 'imports-progress')
  } finally {
    await signUp.finish('rollback')
  }
  await page.getByText('Import complete').waitFor()
})

test('on a tablet', async ({ studio, openApp }) => {
  const viewport = { width: 1024, height: 768 }
  const page = await openApp(await studio.addRider({ role: 'staff' }), { viewport })
  await openImporter(page)
  await chooseFile(page, buildCsv(HEADER, ...VALID_ROWS))
  await page.getByText('This is a preview.').waitFor()
  await shoot(page, 'imports-tablet')
})
