import { generateKeyPairSync, randomBytes } from 'node:crypto'
import formbody from '@fastify/formbody'
import Fastify from 'fastify'
import { jwtVerify } from 'jose'

const PACKAGE = 'qa.nabda.app'
const EMAIL = 'billing@nabda.example'
const PURCHASES = `/androidpublisher/v3/applications/${PACKAGE}/purchases`

type Purchase = Record<string, string | number>

/** The few calls of Google's sign-in and Play Developer API that the server makes, on loopback. */
export async function startPlayServer() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const purchases = new Map<string, Purchase>()
  const voided: string[] = []
  const state = { failWith: 0, signInFailsWith: 0, signIns: 0, accessToken: '' }
  const app = Fastify({ forceCloseConnections: true }).register(formbody)

  app.post<{ Body: Record<string, string> }>('/token', async ({ body }, reply) => {
    if (state.signInFailsWith) return reply.code(state.signInFailsWith).send()
    const expected = { issuer: EMAIL, audience: `${url}/token`, algorithms: ['RS256'] }
    const { payload } = await jwtVerify(body.assertion, publicKey, expected)
    const isRight =
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher' &&
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer'
    if (!isRight) return reply.code(400).send()
    state.accessToken = `access-${++state.signIns}`
    return { access_token: state.accessToken, expires_in: 3599, token_type: 'Bearer' }
  })

  app.all<{ Params: Record<string, string>; Querystring: { token?: string } }>(
    `${PURCHASES}/*`,
    async ({ params, headers, method, query }, reply) => {
      if (state.failWith) return reply.code(state.failWith).send()
      if (headers.authorization !== `Bearer ${state.accessToken}`) return reply.code(401).send()
      if (params['*'] === 'voidedpurchases') {
        const page = Number(query.token ?? 0)
        return {
          voidedPurchases: voided[page] && [{ purchaseToken: voided[page], voidedTimeMillis: '1' }],
          tokenPagination: voided[page + 1] && { nextPageToken: String(page + 1) },
        }
      }
      const [resource, token, action] = params['*'].split(/\/tokens\/|:/)
      const purchase = purchases.get(token)
      if (!purchase) return reply.code(400).send()
      const { productId, ...details } = purchase
      if (resource === 'productsv2') return { productLineItem: [{ productId }] }
      if (resource !== `products/${productId}`) return reply.code(400).send()
      if (method === 'GET') return details
      if (action !== 'consume' || purchase.consumptionState === 1) return reply.code(400).send()
      purchase.consumptionState = 1
      return reply.code(204).send()
    },
  )

  const url = await app.listen({ host: '127.0.0.1', port: 0 })
  return {
    state,
    settings: {
      packageName: PACKAGE,
      account: { email: EMAIL, key: privateKey },
      apiUrl: url,
      tokenUrl: `${url}/token`,
    },
    sell(fields: Purchase) {
      const token = `abcdefgh.AO-J1O${randomBytes(24).toString('base64url')}`
      const purchase: Purchase = { purchaseState: 0, consumptionState: 0, ...fields }
      purchases.set(token, purchase)
      return { token, purchase }
    },
    refund: (token: string) => void voided.push(token),
    stop: () => app.close(),
  }
}
