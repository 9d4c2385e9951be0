import { studioInstant, toIso } from '@nabda/core/rules/time'
import { afterEach, beforeEach, expect, test } from 'vitest'
import { on } from '../support/manager'
import { startStudio } from '../support/studio'

let studio, staff, fields

beforeEach(async () => {
  studio = await startStudio()
  staff = await studio.addRider({ role: 'staff' })
  fields = {
    roomId: (await studio.addRoom()).id,
    instructorId: (await studio.addInstructor()).id,
    type: 'Rhythm',
    durationMin: 45,
    playlistTitle: 'Khaleeji Heat',
    playlistTags: ['Khaleeji'],
  }
})
afterEach(() => studio.stop())

const at = (date, time) => toIso(studioInstant(date, time))
const one = (date, time, changes = {}) => ({
  body: { ...fields, startsAt: at(date, time), ...changes },
})
const between = async (from, to) =>
  (await staff.call('readSchedule', { query: { from, to } })).classes

test('a new class is on the timetable, and a repeat of the request adds no second one', async () => {
  const made = await staff.call('createClass', one('2027-01-08', '18:00'), { key: 'once' })

  expect(await staff.call('createClass', one('2027-01-08', '18:00'), { key: 'once' })).toEqual(made)
  const { classes } = await staff.call('listClasses', {
    query: { from: '2027-01-08', to: '2027-01-08' },
  })
  expect(classes).toMatchObject([
    { id: made.id, startsAt: '2027-01-08T15:00:00.000Z', capacity: 24, playlistTags: ['Khaleeji'] },
  ])
})

test('a room or an instructor cannot be in two classes at once, but can go back to back', async () => {
  await staff.call('createClass', one('2027-01-08', '23:30'))
  const elsewhere = { roomId: (await studio.addRoom()).id }
  const another = { instructorId: (await studio.addInstructor()).id }

  expect(await staff.refusal('createClass', one('2027-01-09', '00:10', another))).toBe(
    '409 room_busy',
  )
  expect(await staff.refusal('createClass', one('2027-01-08', '23:00', elsewhere))).toBe(
    '409 instructor_busy',
  )
  await staff.call('createClass', one('2027-01-08', '23:30', { ...elsewhere, ...another }))
  await staff.call('createClass', one('2027-01-09', '00:15'))
})

test('a class in the past, or in an unknown room, is refused', async () => {
  const { body } = await staff.attempt('createClass', one('2027-01-07', '08:59'))
  expect(body).toMatchObject({ code: 'bad_input', field: 'startsAt' })
  const nowhere = one('2027-01-08', '18:00', { roomId: crypto.randomUUID() })
  expect(await staff.refusal('createClass', nowhere)).toBe('404 not_found')
  const mixedUp = one('2027-01-08', '18:00', { roomId: fields.instructorId })
  expect(await staff.refusal('createClass', mixedUp)).toBe('404 not_found')
})

test('a series leaves out what has passed or clashes, just as its preview said', async () => {
  await staff.call('createClass', one('2027-01-17', '07:30', { type: 'Climb' }))
  const body = { ...fields, from: '2027-01-07', time: '٠٧:٠٠', weekdays: [0, 4], weeks: 2 }

  const preview = await staff.call('previewPublishSeries', { body })
  expect(
    preview.classes.map((each) => [
      each.class.startsAt,
      each.skipped?.reason,
      each.skipped?.other?.type,
    ]),
  ).toEqual([
    [at('2027-01-07', '07:00'), 'in_the_past', undefined],
    [at('2027-01-10', '07:00'), undefined, undefined],
    [at('2027-01-14', '07:00'), undefined, undefined],
    [at('2027-01-17', '07:00'), 'room_busy', 'Climb'],
  ])
  expect(await between('2027-01-07', '2027-01-31')).toHaveLength(1)

  expect(await staff.call('publishSeries', { body })).toEqual({ done: 2, skipped: 2 })
  expect(await between('2027-01-07', '2027-01-31')).toHaveLength(3)
})

test('a week is copied whole, without its cancelled classes, and only once', async () => {
  const texts = { typeAr: 'إيقاع', description: 'Ride to the beat.', descriptionAr: 'على الإيقاع' }
  await staff.call('createClass', one('2027-01-10', '00:00', texts))
  await staff.call('createClass', one('2027-01-16', '23:00'))
  await staff.call('cancelClass', on(await staff.call('createClass', one('2027-01-12', '18:00'))))
  const body = { source: '2027-01-13', target: '2027-01-23', weeks: 2 }

  expect(await staff.call('copyWeek', { body })).toEqual({ done: 4, skipped: 0 })
  expect(await staff.call('copyWeek', { body })).toEqual({ done: 0, skipped: 4 })
  expect(await between('2027-01-17', '2027-02-28')).toMatchObject([
    { ...fields, ...texts, startsAt: at('2027-01-17', '00:00') },
    { startsAt: at('2027-01-23', '23:00') },
    { startsAt: at('2027-01-24', '00:00') },
    { startsAt: at('2027-01-30', '23:00') },
  ])
})

test('a cancelled class is copied on request, unless another has taken its place', async () => {
  await staff.call('cancelClass', on(await staff.call('createClass', one('2027-01-08', '07:00'))))
  await staff.call('cancelClass', on(await staff.call('createClass', one('2027-01-08', '18:00'))))
  await staff.call('createClass', one('2027-01-08', '18:15', { type: 'Climb' }))

  await staff.call('copyWeek', {
    body: { source: '2027-01-08', target: '2027-01-15', includeCancelled: true },
  })

  expect(await between('2027-01-15', '2027-01-15')).toMatchObject([
    { type: 'Rhythm', status: 'scheduled' },
    { type: 'Climb' },
  ])
})

test('days closed ahead of time stay empty until they are reopened', async () => {
  const holiday = { from: '2027-02-08', to: '2027-02-09' }
  const body = { ...fields, from: '2027-02-07', time: '18:00', weekdays: [0, 1, 2, 3], weeks: 1 }
  await staff.call('closeDates', { body: holiday })

  expect(await staff.call('publishSeries', { body })).toEqual({ done: 2, skipped: 2 })
  expect(await staff.call('readSchedule', { query: holiday })).toEqual({
    classes: [],
    closedDays: [holiday.from, holiday.to],
  })

  await staff.call('reopenDates', { body: { ...holiday, to: holiday.from } })
  expect(await staff.call('publishSeries', { body })).toEqual({ done: 1, skipped: 3 })
})

test('copying says which classes have lost their instructor', async () => {
  await staff.call('createClass', one('2027-01-08', '18:00'))
  studio.clock.set(at('2027-01-09', '09:00'))
  await staff.call('retireInstructor', { params: { id: fields.instructorId } })

  const preview = await staff.call('previewCopyWeek', {
    body: { source: '2027-01-08', target: '2027-01-15' },
  })
  expect(preview.classes).toMatchObject([{ skipped: { reason: 'retired' } }])
})

test('earlier class types come back as they were last published', async () => {
  await staff.call('createClass', one('2027-01-08', '07:00', { type: 'Climb' }))
  await staff.call('createClass', one('2027-01-08', '18:00', { type: 'rhythm' }))
  await staff.call(
    'createClass',
    one('2027-01-09', '18:00', { typeAr: 'إيقاع', durationMin: '٦٠' }),
  )

  expect((await staff.call('listClassTypes')).types).toMatchObject([
    { type: 'Rhythm', typeAr: 'إيقاع', durationMin: 60 },
    { type: 'Climb' },
  ])
})
