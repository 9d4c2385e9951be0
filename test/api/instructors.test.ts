import { MAX_PHOTO_BYTES } from '@nabda/core/contract/studio/instructors'
import sharp from 'sharp'
import { beforeAll, describe, expect, test } from 'vitest'
import { on } from '../support/manager'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
let staff
beforeAll(async () => void (staff = await studio.addRider({ role: 'staff' })))

const add = (fields = {}) =>
  staff.call('createInstructor', { body: { name: 'Dana', bio: 'Rides to the beat.', ...fields } })
const roleOf = async (email) =>
  (await studio.db.selectFrom('users').select('role').where('email', '=', email).executeTakeFirst())
    .role

describe('her account', () => {
  test('gets the role before she has ever signed in', async () => {
    const dana = await add({ email: ' Dana@Example.com ' })
    expect(dana.email).toBe('dana@example.com')
    expect(await roleOf('dana@example.com')).toBe('instructor')
  })

  test('keeps the role through other edits, and loses it to a new link', async () => {
    const [first, second] = [await studio.addRider(), await studio.addRider()]
    const dana = await add({ email: first.email })

    expect(await staff.call('editInstructor', on(dana, { nameAr: 'دانة' }))).toEqual({
      ...dana,
      nameAr: 'دانة',
    })
    await staff.call('editInstructor', on(dana, { email: second.email }))

    expect([await roleOf(first.email), await roleOf(second.email)]).toEqual(['rider', 'instructor'])
    expect(await staff.refusal('editInstructor', on(await add(), { email: second.email }))).toBe(
      '409 account_already_linked',
    )
  })

  test('is unlinked when its role is set to rider', async () => {
    const account = await studio.addRider()
    const dana = await add({ email: account.email })

    await staff.call('setRole', on(account, { role: 'rider' }))

    const { instructors } = await staff.call('listInstructors')
    expect(instructors.find(({ id }) => id === dana.id).email).toBeNull()
  })

  test('stays staff, linked or unlinked', async () => {
    const dana = await add({ email: staff.email })
    expect(await roleOf(staff.email)).toBe('staff')
    await staff.call('editInstructor', on(dana, { email: null }))
    expect(await roleOf(staff.email)).toBe('staff')
  })

  test('loses the role when she is retired, which waits for her last class', async () => {
    const dana = await add({ email: 'leaving@example.com' })
    const session = await studio.addClass({ instructorId: dana.id })
    const params = { id: dana.id }
    expect(await staff.refusal('retireInstructor', { params })).toBe('409 instructor_has_classes')

    studio.clock.set(session.endsAt)
    await staff.call('retireInstructor', { params })

    expect(await roleOf(dana.email)).toBe('rider')
    expect((await staff.call('listInstructors')).instructors.map(({ id }) => id)).not.toContain(
      dana.id,
    )
    expect((await staff.call('readClass', { params: { id: session.id } })).instructor.name).toBe(
      'Dana',
    )
  })
})

describe('her photo', () => {
  const canvas = (width, height, background) => ({
    create: { width, height, channels: 3, background },
  })

  test('is turned upright, loses its metadata, and loads without signing in', async () => {
    // Red on the left as stored, which a quarter turn puts on top.
    const sideways = await sharp(canvas(800, 800, 'blue'))
      .composite([{ input: canvas(400, 800, 'red'), left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'At home' } })
      .jpeg()
      .toBuffer()
    expect(sideways.includes('At home')).toBe(true)

    const { photoUrl } = await staff.call('setInstructorPhoto', on(await add(), sideways))

    const response = await fetch(studio.url + photoUrl)
    const stored = sharp(await response.arrayBuffer())
    const { format, width, height, exif } = await stored.metadata()
    const [red, , blue] = await stored
      .extract({ left: 500, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer()
    expect(response.headers.get('cache-control')).toContain('immutable')
    expect([format, width, height, exif]).toEqual(['jpeg', 512, 512, undefined])
    expect(red - blue).toBeGreaterThan(200)
  })

  test('gets a new address when replaced, and none when removed', async () => {
    const dana = await add()
    const photo = await sharp(canvas(40, 60, 'red'))
      .png()
      .toBuffer()
    const statusOf = async ({ photoUrl }) => (await fetch(studio.url + photoUrl)).status
    const first = await staff.call('setInstructorPhoto', on(dana, photo))
    const second = await staff.call('setInstructorPhoto', on(dana, photo))
    expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200])

    expect(
      (await staff.call('removeInstructorPhoto', { params: { id: dana.id } })).photoUrl,
    ).toBeNull()
    expect(await statusOf(second)).toBe(404)
  })

  test.each([
    ['text', () => Buffer.from('not a photo'), '400 photo_unreadable'],
    [
      'a drawing',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      '400 photo_unreadable',
    ],
    [
      'too many pixels',
      () =>
        sharp(canvas(7100, 7100, 'red'))
          .png()
          .toBuffer(),
      '400 photo_unreadable',
    ],
    ['too many bytes', () => Buffer.alloc(MAX_PHOTO_BYTES + 1), '413 too_large'],
  ])('is refused for %s', async (_, make, refusal) => {
    expect(await staff.refusal('setInstructorPhoto', on(await add(), await make()))).toBe(refusal)
  })
})
