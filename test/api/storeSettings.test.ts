import { generateKeyPairSync } from 'node:crypto'
import { expect, onTestFinished, test } from 'vitest'
import { productionAdapters } from '../../server/adapters/production'
import { readEnvironment } from '../../server/environment'
import { createChain } from '../support/appleChain'
import { addProducts, receiptFor, refusalOf, tagOf } from '../support/shop'
import { startStudio } from '../support/studio'

const required = {
  DATABASE_URL: 'postgres://localhost/unused',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@nabda.example',
  PUBLIC_URL: 'http://localhost',
  APP_SECRET: 's'.repeat(32),
}

const productionChecks = (settings: Record<string, string>) =>
  productionAdapters(readEnvironment({ ...required, ...settings })).receiptChecks

test.each([
  [{}, []],
  [{ APP_STORE_BUNDLE_ID: 'qa.nabda.app' }, ['app_store']],
])(
  'production with %o refuses the stand-in, a home-made chain and Play',
  async (env, providers) => {
    const studio = await startStudio({ adapters: { receiptChecks: productionChecks(env) } })
    onTestFinished(() => studio.stop())
    const [{ five }, rider] = [await addProducts(studio), await studio.addRider()]
    const signed = await (
      await createChain()
    ).sign({
      transactionId: '1',
      bundleId: 'qa.nabda.app',
      productId: 'pack_5',
      appAccountToken: await tagOf(rider),
      environment: 'Production',
      purchaseDate: studio.clock.now().getTime(),
      signedDate: studio.clock.now().getTime(),
    })
    for (const receipt of [await receiptFor(rider, five), signed, 'abcdefgh.AO-J1Oabcdefghijklm']) {
      expect(await refusalOf(rider, five, receipt)).toBe('400 receipt_invalid')
    }
    expect(await rider.call('readWallet')).toMatchObject({ balance: 0, orders: [] })
    expect((await rider.call('listProducts')).providers).toEqual(providers)
  },
)

test("Google Play is on with a service account's key, and takes only its own tokens", () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const checks = productionChecks({
    GOOGLE_PLAY_SERVICE_ACCOUNT: JSON.stringify({
      client_email: 'billing@nabda.example',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    }),
  })
  const receipts = ['abcdefgh.AO-J1O', 'stand-in:', 'eyJ', '../'].map((start) =>
    start.padEnd(40, 'a'),
  )
  expect(receipts.map(checks.google_play.recognises)).toEqual([true, false, false, false])
})

test.each(['GOOGLE_PLAY_SERVICE_ACCOUNT', 'STORE_SANDBOX_ACCOUNTS'])(
  'a wrong %s stops the start, by name',
  (name) => expect(() => productionChecks({ [name]: 'key.json' })).toThrow(`${name} must be`),
)
