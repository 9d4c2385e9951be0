import type { Page } from '@playwright/test'

/** What the browser or a library says, and our code does not. */
const NOT_OURS = [
  /^Failed to load resource/,
  /^WebSocket (connection to|is already in)/,
  /^BackHandler is not supported on web/,
]

const expected = new WeakMap<Page, RegExp[]>()

/** For a test that causes a fault on purpose. */
export function expectComplaint(page: Page, pattern: RegExp) {
  expected.set(page, [...(expected.get(page) ?? []), pattern])
}

/** Adds each of the page's errors and warnings to the list. */
export function collectComplaints(page: Page, complaints: string[]) {
  function collect(text: string) {
    const excused = [...NOT_OURS, ...(expected.get(page) ?? [])]
    if (!excused.some((pattern) => pattern.test(text))) complaints.push(text)
  }
  page.on('pageerror', (error) => collect(error.stack ?? String(error)))
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) collect(message.text())
  })
}
