import type { Instant } from '@nabda/core/rules/time'
import { expect, type Page, type WebSocketRoute } from '@playwright/test'
import type { TestClass } from './builders'
import { openTab, readSetting, tap } from './phone'
import type { Studio } from './studio'

/** Reloads the app behind a WebSocket proxy, and resolves after the server's `ready` message. */
export async function proxyLiveSocket(page: Page) {
  const messages: string[] = []
  let isBlocked = false
  let activeSocket: WebSocketRoute
  await page.routeWebSocket(/\/live$/, (socket) => {
    if (isBlocked) return socket.close()
    activeSocket = socket
    socket.connectToServer().onMessage((message) => {
      socket.send(message)
      messages.push(String(message))
    })
  })

  const waitForMessage = (text: string) => expect.poll(() => messages.join()).toContain(text)
  await page.reload()
  await waitForMessage('ready')
  return {
    waitForMessage,
    blockConnection() {
      isBlocked = true
      return activeSocket.close()
    },
    unblockConnection() {
      isBlocked = false
    },
  }
}

async function readNoticeTexts(page: Page, settingName: 'scheduledNotices' | 'shownNotices') {
  const notices: { title: string; body: string }[] = (await readSetting(page, settingName)) ?? []
  return notices.map(({ title, body }) => `${title}. ${body}`)
}

/** Polls the "title. body" of each reminder scheduled on the device. */
export function expectScheduledNotices(page: Page) {
  return expect.poll(() => readNoticeTexts(page, 'scheduledNotices'))
}

/** Polls the "title. body" of each notification that the device has displayed. */
export function expectShownNotices(page: Page) {
  return expect.poll(() => readNoticeTexts(page, 'shownNotices'))
}

export function openInbox(page: Page) {
  return tap(page, /^(Notices|Inbox)/)
}

/** Cancels the rider's only booking through the screens. */
export async function cancelOnlyBooking(page: Page) {
  await openTab(page, 'Bookings')
  await tap(page, 'Cancel')
  await tap(page, 'Cancel ride')
}

export async function rescheduleClass(studio: Studio, { id }: TestClass, startsAt: Instant) {
  const staff = await studio.addRider({ role: 'staff' })
  await staff.call('editClass', { params: { id }, body: { startsAt } })
}

export async function cancelClass(studio: Studio, { id }: TestClass) {
  const staff = await studio.addRider({ role: 'staff' })
  await staff.call('cancelClass', { params: { id }, body: {} })
}

/** A rider booked on bike 7 of a new class. */
export async function addBookedRider(studio: Studio, options?: Parameters<Studio['addClass']>[0]) {
  const session = await studio.addClass(options)
  const rider = await studio.addRider({ credits: 1 })
  return { session, rider, booking: await rider.book(session, 7) }
}
