import { contract, type RouteName } from '@nabda/core/contract'
import { type ErrorCode, errors } from '@nabda/core/contract/errors'
import type { Locator, Page, Route } from '@playwright/test'
import { expectComplaint } from './complaints'

export function tap(within: Page | Locator, name: string | RegExp) {
  return within.getByRole('button', { name, exact: true }).click()
}

/** A tab of the tab bar or of a header, whatever its badge says. */
export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click()
}

/** Changes one of the preview's settings, as its panel would. */
export function setSetting(page: Page, name: string, value: unknown) {
  return page.evaluate(
    ([key, json]) => {
      sessionStorage.setItem(key, json)
      dispatchEvent(new StorageEvent('storage', { key }))
    },
    [`preview:${name}`, JSON.stringify(value)],
  )
}

export function readSetting(page: Page, name: string) {
  return page.evaluate(
    (key) => JSON.parse(sessionStorage.getItem(key) ?? 'null'),
    `preview:${name}`,
  )
}

/** Airplane mode. It outlasts a reload, which is a cold start. */
export function setOffline(page: Page, offline: boolean) {
  return setSetting(page, 'offline', offline)
}

/** All that the app has saved on the phone, as text. */
export function savedOnPhone(page: Page) {
  return page.evaluate(() =>
    Object.entries(sessionStorage)
      .filter(([key]) => key.startsWith('app:'))
      .join('\n'),
  )
}

/** Sends the app to the background and brings it back. */
export function returnToApp(page: Page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true })
      document.dispatchEvent(new Event('visibilitychange'))
    }
  })
}

/** Resolves to the way to stop. */
async function intercept(page: Page, name: RouteName, handle: (route: Route) => unknown) {
  const { method, path } = contract[name]
  const pattern = new RegExp(`/api${path.replace(/:\w+/g, '[\\da-f-]{36}')}(\\?|$)`)
  let active = true
  await page.route(pattern, (route) =>
    active && route.request().method() === method ? handle(route) : route.fallback(),
  )
  return () => void (active = false)
}

/** Answers a route with an error, until the returned function is called. */
export function failRoute(page: Page, name: RouteName, code: ErrorCode = 'server_error') {
  const [status, message] = errors[code]
  expectComplaint(page, new RegExp(`${name} answered ${status}`))
  return intercept(page, name, (route) => route.fulfill({ status, json: { code, message } }))
}

/** Keeps a route waiting, until the returned function is called. */
export async function holdRoute(page: Page, name: RouteName) {
  const held: Route[] = []
  const stop = await intercept(page, name, (route) => held.push(route))
  return async () => {
    stop()
    await Promise.all(held.map((route) => route.fallback()))
  }
}

/** The route's next call reaches the server, and its reply never reaches the phone. */
export async function loseReply(page: Page, name: RouteName) {
  const stop = await intercept(page, name, async (route) => {
    stop()
    await route.fetch()
    await route.abort('timedout')
  })
}
