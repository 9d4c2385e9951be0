import type { BookingStatus } from '@nabda/core/contract/bookings'
import { addMillis, DAY, HOUR } from '@nabda/core/rules/time'
import { parse } from 'csv-parse/sync'
import type { TestRider } from './builders'
import { addProducts } from './shop'
import type { Studio } from './studio'

type Seat = { rider?: TestRider; status?: Exclude<BookingStatus, 'moved'>; useTrial?: boolean }

export type ReportFixture = Awaited<ReturnType<typeof createReportFixture>>

/** Parses `YYYY-MM-DD HH:mm[:ss.SSS]` in studio time. */
export function parseStudioTime(text: string) {
  return new Date(`${text.replace(' ', 'T')}+03:00`)
}

export function parseCsv(bytes: Uint8Array) {
  return parse<Record<string, string>>(Buffer.from(bytes), { bom: true, columns: true })
}

/** A staff account and products, with helpers that create history through the API. */
export async function createReportFixture(studio: Studio) {
  const staff = await studio.addRider({ role: 'staff', firstName: 'Huda', lastName: 'Nasser' })
  const products = await addProducts(studio)

  /** Runs `action` with the clock at `time`, then restores the clock. */
  async function runAt<Result>(time: string | Date, action: () => Promise<Result>) {
    const now = studio.clock.now()
    studio.clock.set(typeof time === 'string' ? parseStudioTime(time) : time)
    return action().finally(() => studio.clock.set(now))
  }

  /** Books each of `seats`, brings it to its status, and completes the class. */
  async function runClass(time: string, seats: Seat[], classOptions = {}) {
    const startsAt = parseStudioTime(time)
    const session = await studio.addClass({ startsAt, bikes: 10, ...classOptions })
    for (const [index, { status = 'attended', useTrial, ...seat }] of seats.entries()) {
      const [rider, booking] = await runAt(addMillis(startsAt, -DAY), async () => {
        const rider = seat.rider ?? (await studio.addRider({ credits: useTrial ? 0 : 1 }))
        return [rider, await rider.book(session, index + 1, useTrial)] as const
      })
      if (status === 'cancelled' || status === 'late_cancelled') {
        const leadTime = status === 'cancelled' ? DAY : HOUR
        await runAt(addMillis(startsAt, -leadTime), () => rider.cancel(booking, true))
      } else {
        const input = { params: { id: booking.id }, body: { status } }
        await runAt(startsAt, () => staff.call('markAttendance', input))
      }
    }
    await runAt(session.endsAt, () => studio.runJob('completeClasses'))
    return session
  }

  function sellAt(time: string, rider: { id: string }, fields = {}) {
    const body = { productId: products.five.id, method: 'cash' as const, ...fields }
    return runAt(time, () => staff.call('sellAtDesk', { params: { id: rider.id }, body }))
  }

  function refundAt(time: string, order: { id: string }) {
    return runAt(time, () => staff.call('refundOrder', { params: { id: order.id }, body: {} }))
  }

  function markSandbox(order: { id: string }) {
    return studio.db
      .updateTable('orders')
      .set({ sandbox: true })
      .where('id', '=', order.id)
      .execute()
  }

  function readReport(from = '2027-01-01', to = '2027-01-07') {
    return staff.call('readReport', { query: { from, to } })
  }

  async function readExport(kind, period = {}) {
    return parseCsv(await staff.call('exportCsv', { query: { kind, ...period } }))
  }

  return { staff, products, runAt, runClass, sellAt, refundAt, markSandbox, readReport, readExport }
}
