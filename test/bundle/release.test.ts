import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { startStudio, type Studio } from '../support/studio'
import { launchBundle } from './launchBundle'

let studio: Studio

beforeEach(async () => void (studio = await startStudio()))
afterEach(() => studio.stop())

describe.each(['android', 'ios'] as const)('the %s release bundle', (platform) => {
  test('signs in with an e-mailed code', async () => {
    const app = launchBundle({ platform, serverUrl: studio.url })

    await app.enterText(/^E-mail$/, 'noor@example.com')
    await app.pressView(/^Send me a code$/)
    await expect.poll(() => studio.mail.mails).toHaveLength(1)
    const [code] = /\d{6}/.exec(studio.mail.mails[0].subject)
    await app.enterText(/^Code$/, code)

    await expect.poll(app.listNames).toContain('First name')
  })

  test('books an exact bike through accessibility actions alone', async () => {
    await studio.addClass()
    const { token } = await studio.addRider({ credits: 1, trialUsed: true })
    const app = launchBundle({ platform, serverUrl: studio.url, token })

    await app.pressView(/^Book: Climb/)
    await app.pressView(/^Bike 7, row 2, free/)
    await app.pressView(/^Confirm$/)

    await expect.poll(app.listNames).toContain('Bike 7, yours')
  })

  test('labels a switch for screen readers', async () => {
    const { token } = await studio.addRider()
    const app = launchBundle({ platform, serverUrl: studio.url, token })

    await app.pressView(/^Account/)

    await expect.poll(() => app.listNames('switch')).toContain('Share my bookings')
  })

  test('selects the Arabic dual without Intl.PluralRules', async () => {
    const { token } = await studio.addRider({ credits: 2 })

    const app = launchBundle({ platform, serverUrl: studio.url, token, language: 'ar' })

    await expect.poll(() => app.listNames().join()).toContain('رصيدان')
  })

  test('restarts right-to-left when the language changes to Arabic', async () => {
    const restart = vi.fn()
    const nativeModules = { RNRestart: { restart } }
    const app = launchBundle({ platform, serverUrl: studio.url, nativeModules })

    await app.pressView(/^العربية$/)

    await expect.poll(() => restart.mock.calls).toEqual([['rtl']])
  })

  test('writes a downloaded file to the device', async () => {
    const { token } = await studio.addRider({ firstName: 'نورة' })
    const writeFile = vi.fn()
    const nativeModules = {
      FileAccess: { getConstants: () => ({ CacheDir: '/cache' }), writeFile },
      RNDocumentPicker: {
        saveDocument: async () => ({ uri: 'content://saved' }),
        writeDocuments: async () => [{ uri: 'content://saved' }],
      },
    }
    const app = launchBundle({ platform, serverUrl: studio.url, token, nativeModules })

    await app.pressView(/^Account/)
    await app.pressView(/^Save a copy of my data/)

    await expect.poll(app.listNames).toContain('The copy of your data is saved.')
    const [, base64] = writeFile.mock.lastCall
    expect(Buffer.from(base64, 'base64').toString()).toContain('نورة')
  })

  test('announces a lost connection once with two screens mounted', async () => {
    const { token } = await studio.addRider()
    const app = launchBundle({ platform, serverUrl: studio.url, token })
    await app.pressView(/^Bookings$/)
    await expect.poll(app.listNames).toContain('Upcoming')

    app.emitEvent('netInfo.networkStatusDidChange', { isConnected: false })

    await expect.poll(() => app.announcements).toEqual(["You're offline"])
  })
})

test('iOS exposes tabs with the button role', async () => {
  const { token } = await studio.addRider()

  const app = launchBundle({ platform: 'ios', serverUrl: studio.url, token })

  await expect.poll(() => app.listNames('button')).toContain('Bookings')
})

describe('the iOS date wheels', () => {
  async function selectDateOfBirth() {
    const { token } = await studio.addRider({ dob: null })
    const app = launchBundle({ platform: 'ios', serverUrl: studio.url, token })
    await app.pressView(/^Date of birth: Pick a date$/)
    await app.turnDateWheels(new Date('1998-03-14T12:00:00'))
    return app
  }

  test('set the field on Done', async () => {
    const app = await selectDateOfBirth()

    await app.pressView(/^Done$/)

    await expect.poll(app.listNames).toContain('Date of birth: 14 Mar 1998')
  })

  test('leave the field unchanged on Close', async () => {
    const app = await selectDateOfBirth()

    await app.pressView(/^Close$/)

    await expect.poll(app.listNames).toContain('Date of birth: Pick a date')
  })
})

describe("Android's back button", () => {
  test('closes an open sheet', async () => {
    const { token } = await studio.addRider()
    const app = launchBundle({ platform: 'android', serverUrl: studio.url, token })
    await app.pressView(/^Filters$/)
    await expect.poll(app.listNames).toContain('Close')

    app.emitEvent('hardwareBackPress')

    await expect.poll(app.listNames).not.toContain('Close')
  })

  test('returns to the previous screen', async () => {
    const app = launchBundle({ platform: 'android', serverUrl: studio.url })
    await app.pressView(/^Privacy$/)
    await expect.poll(app.listNames).not.toContain('Send me a code')

    app.emitEvent('hardwareBackPress')

    await expect.poll(app.listNames).toContain('Send me a code')
  })
})
