import type { Booking } from '@nabda/core/contract/bookings'
import type { ClassSummary } from '@nabda/core/contract/classes'
import type { SkipReason } from '@nabda/core/contract/waitlist'

/** What came back for a booking. A membership, or a lot since refunded, gives `nothing`. */
export type Returned = 'credit' | 'trial' | 'complimentary' | 'nothing'

type Seated = { class: ClassSummary; bookingId: string; bikeNumber: number }
type Product = { name: string; nameAr: string }

/** Something that a rider is to be told. It is put into her language when it is sent. */
export type NoticeEvent =
  | ({ kind: 'waitlist_booked'; cancelBy: string; paidWith: Booking['paidWith'] } & Seated)
  | { kind: 'waitlist_skipped'; class: ClassSummary; reason: SkipReason; bikeIsFree: boolean }
  | { kind: 'waitlist_ended'; class: ClassSummary }
  | { kind: 'waitlist_class_changed'; class: ClassSummary; before: ClassSummary }
  | ({ kind: 'reminder' } & Seated)
  | ({ kind: 'booked_by_staff' } & Seated)
  | { kind: 'cancelled_by_staff'; class: ClassSummary; returned: Returned }
  | { kind: 'class_cancelled'; class: ClassSummary; returned: Returned; wasWaiting: boolean }
  | ({ kind: 'class_changed'; before: ClassSummary } & Seated)
  | ({ kind: 'bike_changed'; previousBikeNumber: number } & Seated)
  | { kind: 'bike_lost'; class: ClassSummary; bikeNumber: number; returned: Returned }
  | { kind: 'forfeit_returned'; class: ClassSummary; returned: Returned }
  | { kind: 'class_message'; class: ClassSummary; text: string }
  | { kind: 'order_reinstated'; product: Product; expiresAt: string }
  | {
      kind: 'stray_payment'
      product: Product
      orderNumber: number
      account: 'deleted' | 'deactivated'
    }
  | { kind: 'order_refunded'; product: Product; creditsVoided: number; classes: ClassSummary[] }
  | {
      kind: 'price_mismatch'
      product: Product
      priceQar: string
      charged: string
      currency: string
    }
  | { kind: 'credits_adjusted'; amount: number; expiresAt: string | null }
  | { kind: 'credits_expiring'; credits: number; unlimited: boolean; expiresAt: string }
  | { kind: 'friend_request'; friendName: string }
  | { kind: 'friend_accepted'; friendName: string }
  | { kind: 'invite'; class: ClassSummary; friendId: string; friendName: string }

export type ClassEvent = Extract<NoticeEvent, { class: ClassSummary }>
