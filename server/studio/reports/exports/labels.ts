import type { Role } from '@nabda/core/contract/account'
import type { Booking, BookingStatus, CancelReason } from '@nabda/core/contract/bookings'
import type { LedgerKind, LotReason } from '@nabda/core/contract/credits'
import type { Order } from '@nabda/core/contract/orders'

// Exports are in English for every caller, so that a spreadsheet built on one works on the next.

export const DELETED_ACCOUNT = 'Deleted account'

export const ROLE_LABELS: Record<Role, string> = {
  rider: 'Rider',
  instructor: 'Instructor',
  staff: 'Staff',
}

export const ORDER_STATUS_LABELS: Record<Order['status'], string> = {
  pending: 'Processing',
  paid: 'Paid',
  failed: 'Failed',
  refunded: 'Refunded',
}

export const BOOKING_STATUS_LABELS: Record<BookingStatus, string> = {
  booked: 'Booked',
  attended: 'Checked in',
  no_show: 'No-show',
  late_cancelled: 'Late cancel',
  cancelled: 'Cancelled',
  moved: 'Moved',
}

export const PAID_WITH_LABELS: Record<Booking['paidWith'], string> = {
  credit: 'Credit',
  membership: 'Membership',
  trial: 'Free trial',
}

export const CANCEL_REASON_LABELS: Record<CancelReason, string> = {
  rider: 'By the rider',
  staff: 'By staff',
  class_cancelled: 'Class cancelled',
  bike_unavailable: 'Bike out of service',
  order_refunded: 'Order refunded',
  deactivated: 'Account deactivated',
  account_deleted: 'Account deleted',
}

export const LEDGER_KIND_LABELS: Record<LedgerKind, string> = {
  added: 'Added',
  spent: 'Spent',
  returned: 'Returned',
  deducted: 'Deducted',
  expired: 'Expired',
  voided: 'Voided',
  reinstated: 'Reinstated',
  written_off: 'Written off',
}

export const LOT_REASON_LABELS: Record<LotReason, string> = {
  purchase: 'Purchase',
  staff: 'Added by staff',
  import: 'Imported',
  complimentary: 'Complimentary',
}

export function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No'
}
