import type { Language } from '@nabda/core/contract/account'
import { formatMoney } from '@nabda/core/format/money'
import { embed } from '@nabda/core/format/text'
import { formatDay } from '@nabda/core/format/time'
import { isBefore } from '@nabda/core/rules/time'
import type { NoticeEvent, Returned } from './events'
import { type Phrases, phrasesIn } from './phrases'

type ClassEvent = Extract<NoticeEvent, { class: unknown }>
type Sentences = [title: string, ...body: (string | false | null)[]]

function aboutClass(event: ClassEvent, phrases: Phrases, happenedAt: Date): Sentences {
  const { t, when, name, language } = phrases
  const values = {
    ...phrases.about(event.class),
    ...('bikeNumber' in event && { bike: event.bikeNumber }),
    ...('friendName' in event && { friend: embed(event.friendName, language) }),
  }
  const title = t(`notices.${event.kind}.title`, values)
  const given = (returned: Returned): string | false =>
    returned !== 'nothing' && t(`notices.returned.${returned}`)

  switch (event.kind) {
    case 'waitlist_booked':
      return [
        title,
        t('notices.waitlist_booked.body', values),
        event.paidWith !== 'trial' && t(`notices.waitlist_booked.${event.paidWith}`),
        isBefore(happenedAt, event.cancelBy)
          ? t('notices.waitlist_booked.freeUntil', { deadline: when(event.cancelBy) })
          : t('notices.waitlist_booked.late'),
      ]
    case 'waitlist_skipped':
      return [
        title,
        t('notices.waitlist_skipped.body', values),
        t(`notices.waitlist_skipped.${event.reason}`),
        t(`notices.waitlist_skipped.${event.bikeIsFree ? 'stillFree' : 'placeKept'}`),
      ]
    case 'class_cancelled':
      return [
        title,
        t('notices.class_cancelled.body', values),
        event.wasWaiting && t('notices.class_cancelled.waiting'),
        given(event.returned),
      ]
    case 'class_changed': {
      const { before, class: after } = event
      const was = phrases.about(before)
      const isRetimed = before.startsAt !== after.startsAt
      return [
        t('notices.class_changed.title', was),
        isRetimed
          ? t('notices.class_changed.time', { ...was, now: values.when })
          : t('notices.class_changed.body', was),
        before.type !== after.type && t('notices.class_changed.type', values),
        before.instructorId !== after.instructorId &&
          t('notices.class_changed.instructor', { ...values, was: name(before.instructor) }),
        before.durationMin !== after.durationMin &&
          t('notices.class_changed.duration', { count: after.durationMin }),
        t(`notices.class_changed.${before.roomId === after.roomId ? 'bike' : 'room'}`, values),
        isRetimed && t('notices.class_changed.freeCancel'),
      ]
    }
    case 'bike_changed':
      return [title, t('notices.bike_changed.body', { ...values, was: event.previousBikeNumber })]
    case 'class_message':
      return [title, event.text]
    case 'cancelled_by_staff':
    case 'bike_lost':
    case 'forfeit_returned':
      return [title, t(`notices.${event.kind}.body`, values), given(event.returned)]
    case 'waitlist_ended':
    case 'reminder':
    case 'booked_by_staff':
    case 'invite':
      return [title, t(`notices.${event.kind}.body`, values)]
  }
}

function aboutAccount(event: Exclude<NoticeEvent, ClassEvent>, phrases: Phrases): Sentences {
  const { t, name, about, language } = phrases
  const dayOf = (instant: string): { day: string } => ({ day: formatDay(instant, language) })

  switch (event.kind) {
    case 'order_refunded':
      return [
        t('notices.order_refunded.title'),
        t('notices.order_refunded.body', { product: name(event.product) }),
        event.creditsVoided > 0 &&
          t('notices.order_refunded.voided', { count: event.creditsVoided }),
        ...event.classes.map((session) => t('notices.order_refunded.cancelled', about(session))),
      ]
    case 'price_mismatch':
      return [
        t('notices.price_mismatch.title'),
        t('notices.price_mismatch.body', {
          product: name(event.product),
          charged: formatMoney(event.charged, language, event.currency),
          price: formatMoney(event.priceQar, language),
        }),
      ]
    case 'credits_adjusted': {
      const change = event.amount > 0 ? 'added' : 'removed'
      return [
        t(`notices.credits_adjusted.${change}`, { count: Math.abs(event.amount) }),
        t('notices.credits_adjusted.body'),
        event.expiresAt
          ? t('notices.credits_adjusted.bookBy', dayOf(event.expiresAt))
          : t('notices.credits_adjusted.askDesk'),
      ]
    }
    case 'credits_expiring':
      return event.unlimited
        ? [
            t('notices.credits_expiring.membershipTitle'),
            t('notices.credits_expiring.membershipBody', dayOf(event.expiresAt)),
          ]
        : [
            t('notices.credits_expiring.title', { count: event.credits }),
            t('notices.credits_expiring.body', dayOf(event.expiresAt)),
          ]
    case 'friend_request':
    case 'friend_accepted': {
      const values = { friend: embed(event.friendName, language) }
      return [t(`notices.${event.kind}.title`, values), t(`notices.${event.kind}.body`, values)]
    }
  }
}

/** Times are the studio's, and never "today" or "in 2 hours", since she may read it much later. */
export function wordNotice(
  event: NoticeEvent,
  language: Language,
  happenedAt: Date,
): { title: string; body: string } {
  const phrases = phrasesIn(language)
  const [title, ...body] =
    'class' in event ? aboutClass(event, phrases, happenedAt) : aboutAccount(event, phrases)
  return { title, body: body.filter(Boolean).join(' ') }
}
