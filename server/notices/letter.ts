import type { Language } from '@nabda/core/contract/account'
import { formatMoney } from '@nabda/core/format/money'
import { providerName } from '@nabda/core/format/providers'
import { formatDate, formatDay, formatTime, studioZoneName } from '@nabda/core/format/time'
import type { Letter } from '../mail/letter'
import type notices from '../text/en/notices'
import { channels } from './channels'
import type { ClassEvent, NoticeEvent, PaidOrder } from './events'
import { type Phrases, phrasesIn } from './phrases'
import { wordNotice } from './wording'

type Fact = [name: keyof typeof notices.facts, value: string]

function classFacts(event: ClassEvent, { about, language }: Phrases): Fact[] {
  const { type, instructor, time } = about(event.class)
  const facts: Fact[] = [
    ['class', type],
    ['instructor', instructor],
    ['day', formatDay(event.class.startsAt, language, 'long')],
    ['time', `${time} ${studioZoneName[language]}`],
  ]
  return 'bookingId' in event ? [...facts, ['bike', String(event.bikeNumber)]] : facts
}

function receiptFacts(order: PaidOrder, { t, name, language }: Phrases): Fact[] {
  return [
    ['receipt', String(order.orderNumber)],
    ['date', `${formatDate(order.paidAt, language)} · ${formatTime(order.paidAt, language)}`],
    ['item', name(order.product)],
    ['rides', order.credits < 0 ? t('notices.unlimited') : String(order.credits)],
    ['validUntil', formatDate(order.expiresAt, language)],
    ['paidWith', providerName(order.provider, language)],
    ['amount', formatMoney(order.amount, language, order.currency)],
  ]
}

export function noticeLetter(event: NoticeEvent, language: Language, happenedAt: Date): Letter {
  const phrases = phrasesIn(language)
  const { t } = phrases
  const { title, body } = wordNotice(event, language, happenedAt)
  const note = t(channels[event.kind].setting ? 'notices.optionalNote' : 'notices.note')
  const letter = { subject: title, heading: title, paragraphs: [body], note }
  const labelled = (facts: Fact[]): Letter['facts'] =>
    facts.map(([name, value]) => ({ label: t(`notices.facts.${name}`), value }))

  if (event.kind === 'order_paid') {
    return {
      ...letter,
      facts: labelled(receiptFacts(event, phrases)),
      note: t('notices.receiptNote'),
    }
  }
  if (!('class' in event)) return letter
  // With its day in the subject, a mail is not folded into the thread of an earlier class.
  const subject = `${title} · ${formatDay(event.class.startsAt, language)}`
  return { ...letter, subject, facts: labelled(classFacts(event, phrases)) }
}
