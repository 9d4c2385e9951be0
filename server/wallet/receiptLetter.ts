import type { Language } from '@nabda/core/contract/account'
import type { Order } from '@nabda/core/contract/orders'
import { formatMoney } from '@nabda/core/format/money'
import { providerName } from '@nabda/core/format/providers'
import { embed, inLanguage } from '@nabda/core/format/text'
import { formatDate } from '@nabda/core/format/time'
import { amountPaid, UNLIMITED } from '@nabda/core/rules/orders'
import type { Letter } from '../mail/letter'
import { textIn } from '../text/translate'

export function receiptLetter(order: Order, expiresAt: Date, language: Language): Letter {
  const t = textIn(language)
  const { number, credits } = order
  const name = inLanguage(order, 'name', language)
  const { amount, currency } = amountPaid(order)
  const facts = [
    ['number', String(number)],
    ['date', formatDate(order.paidAt ?? order.createdAt, language)],
    ['item', name],
    ['amount', formatMoney(amount, language, currency)],
    ['paidWith', providerName(order.provider ?? '', language)],
    ['validUntil', formatDate(expiresAt, language)],
  ] as const
  return {
    subject: t('wallet.receipt.subject', { name: embed(name, language), number }),
    heading: t('wallet.receipt.heading'),
    paragraphs: [
      credits === UNLIMITED
        ? t('wallet.receipt.membership')
        : t('wallet.receipt.credits', { count: credits }),
    ],
    facts: facts.map(([key, value]) => ({ label: t(`wallet.receipt.${key}`), value })),
    note: t(order.sandbox ? 'wallet.receipt.sandbox' : 'wallet.receipt.note'),
  }
}
