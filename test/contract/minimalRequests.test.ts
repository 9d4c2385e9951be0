import { beforeAll, expect, test } from 'vitest'
import { buildCsv, createEmail } from '../support/imports'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
let staff
beforeAll(async () => void (staff = await studio.addRider({ role: 'staff' })))

test.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain;charset=UTF-8'])(
  'an empty body is accepted as %s',
  async (mediaType) => {
    const { id } = await studio.addClass()
    const headers = { 'content-type': mediaType }

    const { status } = await staff.attempt('cancelClass', { params: { id } }, { headers })

    expect(status).toBe(200)
  },
)

test('a non-empty body of another media type is refused', async () => {
  const { id } = await studio.addClass()
  const input = { params: { id }, body: { returnForfeits: false } }
  const headers = { 'content-type': 'text/plain' }

  expect(await staff.refusal('cancelClass', input, { headers })).toBe('400 bad_input')
})

test('an empty query parameter counts as omitted', async () => {
  const input = { body: buildCsv('Email', createEmail()), query: { commit: '', dateOrder: '' } }

  expect((await staff.call('importRiders', input)).riders).toHaveLength(1)
})

test.each(['1', 'yes', 'on'])('an import with commit=%s is refused', async (commit) => {
  const input = { body: buildCsv('Email', createEmail()), query: { commit } }

  expect(await staff.refusal('importRiders', input)).toBe('400 bad_input')
})
