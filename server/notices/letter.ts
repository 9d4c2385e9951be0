import type { Language } from '@nabda/core/contract/account'
import { embed, inLanguage } from '@nabda/core/format/text'
import { formatDay, formatTime, studioZoneName } from '@nabda/core/format/time'
import type { Letter } from '../mail/letter'
import { textIn } from '../text/translate'
import { channels } from './channels'
import type { NoticeEvent } from './events'
import { wordNotice } from './wording'

function factsOf(event: NoticeEvent, language: Language): Letter['facts'] {
  if (!('class' in event)) return []
  const t = textIn(language)
  const { startsAt, instructor } = event.class
  const facts = [
    ['class', embed(inLanguage(event.class, 'type', language), language)],
    ['instructor', embed(inLanguage(instructor, 'name', language), language)],
    ['day', formatDay(startsAt, language, 'long')],
    ['time', `${formatTime(startsAt, language)} ${studioZoneName[language]}`],
    ...('bookingId' in event ? [['bike', String(event.bikeNumber)] as const] : []),
  ] as const
  return facts.map(([name, value]) => ({ label: t(`notices.facts.${name}`), value }))
}

export function noticeLetter(event: NoticeEvent, language: Language, happenedAt: Date): Letter {
  const t = textIn(language)
  const { title, body } = wordNotice(event, language, happenedAt)
  // With its day in the subject, a mail is not folded into the thread of an earlier class.
  const day = 'class' in event ? ` · ${formatDay(event.class.startsAt, language)}` : ''
  return {
    subject: title + day,
    heading: title,
    paragraphs: [body],
    facts: factsOf(event, language),
    note: t(channels[event.kind].setting ? 'notices.optionalNote' : 'notices.note'),
  }
}
