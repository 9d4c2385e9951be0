import { beforeAll, describe, expect, test } from 'vitest'
import { buildCsv, createEmail, LIST_HEADER } from '../support/imports'
import { sharedStudio } from '../support/sharedStudio'

const HOURLY_RATE_LIMIT = 30
const options = { key: 'key' }

const studio = sharedStudio()
let staff
beforeAll(async () => void (staff = await studio.addRider({ role: 'staff' })))

describe('a repeated import', () => {
  async function commitList() {
    const rider = await studio.addRider({ firstName: 'Zubaida' })
    const rows = [`A,B,${createEmail()},4,`, `Other,Name,${rider.email},2,2031-03-25`, 'E,F']
    const input = { body: buildCsv(LIST_HEADER, ...rows), query: { commit: 'true' } }
    return { rider, input, firstReport: await staff.call('importRiders', input, options) }
  }

  test('returns the first report', async () => {
    const { input, firstReport } = await commitList()

    expect(await staff.call('importRiders', input, options)).toEqual(firstReport)
  })

  test('omits the name of an account that was deleted in between', async () => {
    const { rider, input, firstReport } = await commitList()
    await rider.call('deleteMe')

    const { text } = await staff.attempt('importRiders', input, options)

    expect(JSON.stringify(firstReport)).toContain('Zubaida')
    expect(text).not.toContain('Zubaida')
  })
})

describe('past its rate limit', () => {
  async function expectStableReply(routeName, body) {
    const rider = await studio.addRider()
    const firstReply = await rider.call(routeName, { body }, options)
    for (let count = 0; count < HOURLY_RATE_LIMIT; count++) {
      expect(await rider.call(routeName, { body }, options)).toEqual(firstReply)
    }
  }

  test('a repeated friend request returns the first reply', async () => {
    const { friendCode } = (await studio.addRider()).user

    await expectStableReply('requestFriend', { friendCode })
  })

  test('a repeated order returns the first reply', async () => {
    const product = await staff.call('createProduct', {
      body: { name: '5-pack', kind: 'pack', credits: 5, priceQar: '450', validityDays: 60 },
    })

    await expectStableReply('createOrder', { productId: product.id, error: 'declined' })
  })
})
