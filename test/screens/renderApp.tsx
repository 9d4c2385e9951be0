import { render } from 'vitest-browser-react'
import { page } from 'vitest/browser'
import { browserServices } from '../../dev/preview/services/browserServices'
import App from '../../src/App'
import type { createFakeStudio } from '../support/fakeStudio'

export type FakeStudio = ReturnType<typeof createFakeStudio>

/** Renders the whole app against the in-memory fake, signed in with `token` and with no cache. */
export function renderApp(studio: FakeStudio, { token }: { token: string }) {
  const services = {
    ...browserServices,
    api: studio.api,
    storage: { getItem: async () => null, setItem: async () => {}, removeItem: async () => {} },
    tokenStore: { ...browserServices.tokenStore, read: async () => token },
  }
  return render(
    <div style={{ display: 'flex', inset: 0, position: 'fixed' }}>
      <App services={services} />
    </div>,
  )
}

export function getButton(name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

export function getTab(name: string) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) })
}

/** Backgrounds and foregrounds the app, which refetches its active queries. */
export function resumeApp() {
  for (const value of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true })
    document.dispatchEvent(new Event('visibilitychange'))
  }
}
