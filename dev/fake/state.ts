import type { ParsedInput, Reply, RouteName } from '@nabda/core/contract'
import type { User } from '@nabda/core/contract/account'
import type { Booking } from '@nabda/core/contract/bookings'
import type { Invite } from '@nabda/core/contract/friends'
import type { Order } from '@nabda/core/contract/orders'
import type { Product } from '@nabda/core/contract/products'
import type { Instructor } from '@nabda/core/contract/studio/instructors'
import type { StudioRoom } from '@nabda/core/contract/studio/rooms'
import type { ScheduledClass } from '@nabda/core/contract/studio/schedule'
import type { CreditLot } from '@nabda/core/contract/wallet'
import type { Clock } from '../../server/context'
import { found } from '../../server/refusal'

export const settings = { cancelWindowHours: 12, bookingOpensDays: 14, maxUpcomingBookings: 10 }

export class FakeState {
  codes = new Map<string, string>()
  sessions = new Map<string, User>()
  users: User[] = []
  rooms: StudioRoom[] = []
  instructors: Instructor[] = []
  classes: ScheduledClass[] = []
  bookings: Booking[] = []
  lots: (Omit<CreditLot, 'state'> & { userId: string })[] = []
  products: Product[] = []
  orders: Order[] = []
  waiting: {
    id: string
    userId: string
    classId: string
    onlyWhileRefundable: boolean
    createdAt: string
  }[] = []
  friendships: {
    id: string
    from: User
    to: User
    status: 'pending' | 'accepted'
    createdAt: string
  }[] = []
  invites: Invite[] = []

  constructor(private readonly clock: Clock) {}

  get now(): string {
    return this.clock.now().toISOString()
  }
}

/** Public routes are handed no rider, and must not read one. */
export type FakeRoutes = {
  [Name in RouteName]?: (state: FakeState, input: ParsedInput<Name>, me: User) => Reply<Name>
}

export function newId(): string {
  return crypto.randomUUID()
}

export function byId<Row extends { id: string }>(rows: Row[], id: string): Row {
  return found(rows.find((row) => row.id === id))
}
