import type { Booking } from '@nabda/core/contract/bookings'
import type { BikeMap, MapBike } from '@nabda/core/contract/classes'
import { cancelPhase } from '@nabda/core/rules/cancellation'
import { HOUR, toMillis } from '@nabda/core/rules/time'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import { useDeadline } from '../bookings/useDeadline'
import type { Purpose } from './purpose'

export type Terms = { price?: string; text?: string; tone?: 'warning' }

/** What Confirm will cost, and until when she can undo it. */
export function useTerms(
  map: BikeMap,
  purpose: Purpose,
  chosen: MapBike | undefined,
  hasMembership: boolean,
): Terms {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow(5000)
  const deadline = useDeadline(now)
  const { balance, class: session, payment, trialAvailable } = map

  function cancelling(atStake: Booking['paidWith'] | 'either'): Terms {
    if (cancelPhase(session, now) === 'free') {
      return { text: t('classes.map.freeUntil', { when: deadline(session.cancelBy) }) }
    }
    const count = (toMillis(session.startsAt) - toMillis(session.cancelBy)) / HOUR
    return {
      tone: 'warning',
      text: t(`classes.map.late.${atStake}`, { within: t('classes.map.within', { count }) }),
    }
  }

  if (purpose.kind === 'change') {
    const text = t(`classes.map.${chosen ? 'givesUp' : 'howToChange'}`, {
      number: purpose.bikeNumber,
    })
    return { price: t(chosen ? 'classes.map.pays.change' : 'classes.map.legend.yours'), text }
  }
  if (purpose.kind === 'move') {
    return { price: t('classes.map.pays.move'), ...cancelling(purpose.from?.paidWith ?? 'either') }
  }
  if (payment?.paidWith === 'membership') {
    return { price: t('classes.map.pays.membership'), ...cancelling('membership') }
  }
  if (payment) {
    const price = t('classes.map.pays.credit', { left: format.number(balance - 1) })
    return { price, ...cancelling(trialAvailable ? 'either' : 'credit') }
  }
  if (trialAvailable) return { price: t('classes.map.pays.trial'), ...cancelling('trial') }
  return {
    price: t('classes.map.pays.nothing'),
    text: t(hasMembership ? 'classes.map.membershipEnds' : 'classes.map.toShop'),
  }
}
