import { randomUUID } from 'node:crypto'
import { contract } from '@nabda/core/contract'
import { paramNamesOf } from '@nabda/core/contract/route'
import { beforeAll, describe, expect, test } from 'vitest'
import { generateInputs } from '../support/generateInputs'
import { createRouteFixture, type RouteFixture } from '../support/routeFixture'
import { sharedStudio } from '../support/sharedStudio'

const studio = sharedStudio()
const routes = Object.entries(contract)

// Listed here, so that making a route public requires a change to this test.
const PUBLIC_ROUTES = [
  'GET /health',
  'GET /photos/:id',
  'GET /studio',
  'GET /waiver',
  'POST /auth/code',
  'POST /auth/passkey',
  'POST /auth/passkey/options',
  'POST /auth/verify',
]

const ALLOWED = 'allowed'

/** Derived from the path, independently of the `access` that the contract declares. */
function getExpectedAccess({ method, path }) {
  if (PUBLIC_ROUTES.includes(`${method} ${path}`)) {
    return { anonymous: ALLOWED, rider: ALLOWED, instructor: ALLOWED, staff: ALLOWED }
  }
  if (path.startsWith('/staff/')) {
    return { anonymous: 401, rider: 403, instructor: 403, staff: ALLOWED }
  }
  if (path.startsWith('/instructor/')) {
    return { anonymous: 401, rider: 403, instructor: ALLOWED, staff: ALLOWED }
  }
  return { anonymous: 401, rider: ALLOWED, instructor: ALLOWED, staff: ALLOWED }
}

test.each(routes)('%s allows only the expected roles', async (routeName, route) => {
  const params = Object.fromEntries(paramNamesOf(route).map((name) => [name, randomUUID()]))
  async function getAccess(client) {
    const { status, body } = await client.attempt(routeName, { params })
    return ['signed_out', 'forbidden'].includes(body?.code) ? status : ALLOWED
  }

  expect({
    anonymous: await getAccess(studio.stranger),
    rider: await getAccess(await studio.addRider({ role: 'rider' })),
    instructor: await getAccess(await studio.addRider({ role: 'instructor' })),
    staff: await getAccess(await studio.addRider({ role: 'staff' })),
  }).toEqual(getExpectedAccess(route))
})

describe("with the ids of another rider's rows", () => {
  let fixture: RouteFixture
  let ownerDataBefore: unknown
  const responses: { routeName: string; id: string; ok: boolean; text: string }[] = []

  function readOwnerData() {
    const routeNames = ['listBookings', 'readWallet', 'listFriends', 'readMe'] as const
    return Promise.all(routeNames.map((routeName) => fixture.owner.call(routeName)))
  }

  beforeAll(async () => {
    fixture = await createRouteFixture(studio)
    ownerDataBefore = await readOwnerData()
    for (const role of ['rider', 'instructor']) {
      for (const [routeName, route] of routes.filter(([, { path }]) => path.includes(':id'))) {
        const client = await studio.addRider({ role })
        for (const input of generateInputs(route, fixture)) {
          const { ok, text } = await client.attempt(routeName, input)
          responses.push({ routeName, id: input.params.id, ok, text })
        }
      }
    }
  })

  test('no request by a rider or instructor returns data', () => {
    const onOwnedRows = responses.filter(({ id }) => fixture.ownedIds.includes(id))

    expect(onOwnedRows.length).toBeGreaterThan(100)
    // Idempotent DELETE routes return an empty 204 for any id.
    expect(onOwnedRows.filter(({ ok, text }) => ok && text !== '')).toEqual([])
  })

  test('no response contains her name or address', () => {
    expect(responses.filter(({ text }) => /zubaida/i.test(text))).toEqual([])
  })

  test('her data is unchanged', async () => {
    expect(await readOwnerData()).toEqual(ownerDataBefore)
  })
})
