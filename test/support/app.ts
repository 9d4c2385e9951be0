import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test'
import { collectComplaints } from './complaints'
import { servePreview } from './servePreview'
import { startStudio, type Studio, type StudioOptions } from './studio'

export { expect }

type PhoneOptions = BrowserContextOptions & {
  language?: 'en' | 'ar'
  /** The preview's settings by name, such as `{ noticePermission: 'denied' }`. */
  settings?: Record<string, unknown>
}

type Fixtures = {
  studioOptions: StudioOptions
  studio: Studio
  /** A new phone, with the app open and this rider signed in. */
  openApp: (rider: { token: string } | null, options?: PhoneOptions) => Promise<Page>
}

function fillOnce(entries: Record<string, string>) {
  if (window !== top || !location.host || sessionStorage.length > 0) return
  for (const [key, value] of Object.entries(entries)) sessionStorage.setItem(key, value)
}

export const test = base.extend<Fixtures, { preview: Awaited<ReturnType<typeof servePreview>> }>({
  studioOptions: [{}, { option: true }],

  preview: [
    async ({}, provide) => {
      const preview = await servePreview()
      await provide(preview)
      await preview.stop()
    },
    { scope: 'worker' },
  ],

  async studio({ preview, studioOptions }, provide) {
    const studio = await startStudio({
      ...studioOptions,
      env: { PUBLIC_URL: preview.url, ...studioOptions.env },
    })
    preview.forwardTo(studio.url)
    await provide(studio)
    await studio.stop()
  },

  async openApp({ browser, preview, studio: _started }, provide) {
    const phones: BrowserContext[] = []
    const complaints: string[] = []
    await provide(async (rider, { language = 'en', settings, ...options } = {}) => {
      const phone = await browser.newContext({
        baseURL: preview.url,
        reducedMotion: 'reduce',
        ...options,
      })
      phones.push(phone)
      const chosen = Object.entries({ deviceLanguage: language, ...settings })
      await phone.addInitScript(fillOnce, {
        ...Object.fromEntries(
          chosen.map(([name, value]) => [`preview:${name}`, JSON.stringify(value)]),
        ),
        ...(rider && { 'app:token': rider.token }),
      })
      const page = await phone.newPage()
      collectComplaints(page, complaints)
      await page.goto('/?bare')
      return page
    })
    await Promise.all(phones.map((phone) => phone.close()))
    expect(complaints, 'console errors and warnings').toEqual([])
  },
})
