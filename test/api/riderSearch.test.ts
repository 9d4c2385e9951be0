import { beforeAll, expect, test } from 'vitest'
import { addDesk } from '../support/desk'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
let desk

beforeAll(async () => {
  desk = await addDesk(studio, { email: 'desk@nabda.example', phone: '+97477000000' })
  for (const [firstName, lastName, email, phone] of [
    ['Zoé', 'O’Neill', 'zoe_o@example.com', '+447911123499'],
    ['Noor', 'Al-Thani', 'zoexo@example.com', '+97455123456'],
    ['أَمِيرَة', 'عبد الله', 'a@example.com', '+97466000001'],
    ['ليلى', 'الإبراهيم', 'b@example.com', '+97466000002'],
    ['Dalia', 'Saleh', 'c@example.com', '+97466000003'],
    ['Hessa', 'Ali', 'd@example.com', '+97466000004'],
  ]) {
    await studio.addRider({ firstName, lastName, email, phone, credits: 2 })
  }
})

const search = (query) => desk.call('searchRiders', { query })
const namesFor = async (q) => (await search({ q })).riders.map((rider) => rider.firstName)

test.each([
  ['Noor', ['NOOR', ' oor ', 'thani noor', 'althani', 'Al Thani', 'Al-Thani, Noor', 'ZOEXO@']],
  ['Noor', ['5512 3456', '00974 5512-3456', '٥٥١٢٣٤٥٦', '(+974) 5512', '3456', 'noor ٣٤٥٦']],
  ['Zoé', ["zoe o'neill", 'ONEILL', 'zoe_o', '07911 123499', '0044 7911']],
  ['أَمِيرَة', ['اميره', 'أميرة', 'إمـــيرة', 'عبدالله', 'عبد الله اميرة', '\u200fأميرة']],
  ['ليلى', ['ليلي', 'لَيْلَى', 'لیلی', 'ابراهيم']],
])('%s is found however it is typed: %j', async (name, spellings) => {
  for (const typed of spellings) expect(await namesFor(typed), typed).toEqual([name])
})

test('signs that mean something to a database are only text', async () => {
  for (const typed of ['%', '％', 'n__r', 'n%r', '\\', '!', "x' or 1=1 --"]) {
    expect(await namesFor(typed), typed).toEqual([])
  }
  expect(await namesFor('_')).toEqual(['Zoé'])
  for (const q of ['a\0', 'a'.repeat(101), 'a '.repeat(11)]) {
    expect(await desk.refusal('searchRiders', { query: { q } })).toBe('400 bad_input')
  }
})

test('a name that starts with it comes first, with her balance', async () => {
  expect((await search({ q: 'ali' })).riders).toMatchObject([
    { firstName: 'Hessa', balance: 2, member: false },
    { firstName: 'Dalia' },
  ])
  expect((await search({ group: 'team' })).riders).toMatchObject([{ id: desk.id }])
})

test('pages hold every match once', async () => {
  await Promise.all(Array.from({ length: 35 }, () => studio.addRider({ firstName: 'Maryam' })))
  const first = await search({ q: 'maryam' })
  const second = await search({ q: 'maryam', page: first.nextPage })
  expect([first.riders.length, second.riders.length, second.nextPage]).toEqual([30, 5, null])
  expect(new Set([...first.riders, ...second.riders].map((rider) => rider.id)).size).toBe(35)
})
