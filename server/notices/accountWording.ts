import { formatMoney } from '@nabda/core/format/money'
import { embed } from '@nabda/core/format/text'
import { formatDate } from '@nabda/core/format/time'
import type { ClassEvent, NoticeEvent } from './events'
import type { Phrases, Sentences } from './phrases'

export function aboutAccount(event: Exclude<NoticeEvent, ClassEvent>, phrases: Phrases): Sentences {
  const { t, name, about, language } = phrases
  const dayOf = (instant: string): { day: string } => ({ day: formatDate(instant, language) })

  switch (event.kind) {
    case 'order_reinstated': {
      const values = { product: name(event.product), ...dayOf(event.expiresAt) }
      return [
        t('notices.order_reinstated.title', values),
        t('notices.order_reinstated.body', values),
      ]
    }
    case 'stray_payment':
      return [
        t('notices.stray_payment.title'),
        t(`notices.stray_payment.${event.account}`, { product: name(event.product) }),
        t('notices.stray_payment.body', { number: event.orderNumber }),
      ]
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
