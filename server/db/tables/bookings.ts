import type { Booking, BookingStatus, CancelReason } from '@nabda/core/contract/bookings'
import type { LedgerKind, LotReason } from '@nabda/core/contract/credits'
import type { SkipReason } from '@nabda/core/contract/waitlist'
import type { ColumnType, Generated } from 'kysely'

export type BookingTables = {
  creditLots: {
    id: Generated<string>
    userId: string
    orderId: string | null
    reason: LotReason
    unlimited: boolean
    total: number
    /** Only a row in the ledger changes it. */
    remaining: ColumnType<number, never, never>
    createdAt: Date
    expiresAt: Date
    voidedAt: Date | null
  }
  bookings: {
    id: Generated<string>
    userId: string
    classId: string
    startsAt: ColumnType<Date, Date | string, never>
    endsAt: ColumnType<Date, Date | string, never>
    bikeId: string
    paidWith: Booking['paidWith']
    creditLotId: string | null
    status: Generated<BookingStatus>
    cancelWindowHours: number
    fromWaitlist: Generated<boolean>
    movedFromId: string | null
    createdAt: Date
    cancelledAt: Date | null
    cancelReason: CancelReason | null
    forfeitReturned: Generated<boolean>
  }
  ledger: {
    id: Generated<number>
    userId: string
    lotId: string
    kind: LedgerKind
    delta: number
    actorId: string | null
    bookingId: string | null
    orderId: string | null
    note: string | null
    createdAt: Date
  }
  waitlistEntries: {
    id: Generated<string>
    userId: string
    classId: string
    position: number
    onlyWhileRefundable: boolean
    cancelWindowHours: number | null
    skippedFor: SkipReason | null
    createdAt: Date
  }
}
