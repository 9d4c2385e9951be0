import type { Order } from '@nabda/core/contract/orders'
import type { LotSource, Wallet } from '@nabda/core/contract/wallet'
import { amountPaid, UNLIMITED } from '@nabda/core/rules/orders'
import type { TFunction } from 'i18next'
import type { Format } from '../../global/format'

export function lotName(lot: LotSource, t: TFunction, format: Format): string {
  if (lot.product) return format.pick(lot.product, 'name')
  return t(`wallet.lot.${lot.unlimited ? 'membership' : lot.reason}`)
}

export function ridesText({ credits }: { credits: number }, t: TFunction): string {
  return credits === UNLIMITED ? t('wallet.unlimitedRides') : t('wallet.rides', { count: credits })
}

/** A short summary of what would pay for her next booking. */
export function formatBalance(
  {
    balance,
    membershipEndsAt,
    trialAvailable,
  }: Pick<Wallet, 'balance' | 'membershipEndsAt' | 'trialAvailable'>,
  t: TFunction,
  format: Format,
): string {
  if (membershipEndsAt) return t('account.memberUntil', { date: format.dayMonth(membershipEndsAt) })
  if (balance === 0 && trialAvailable) return t('account.trialAvailable')
  return t('common.credits', { count: balance })
}

export function amountText(order: Order, format: Format): string {
  const { amount, currency } = amountPaid(order)
  return format.money(amount, currency)
}

/** The store's own words, where it gave any. */
export function failureText(
  { failure, message }: Pick<Order, 'failure' | 'message'>,
  t: TFunction,
): string {
  return message || (failure ? t(`wallet.order.failure.${failure}`) : '')
}
