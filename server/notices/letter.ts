import type { Language } from '@nabda/core/contract/account'
import { formatDay, studioZoneName } from '@nabda/core/format/time'
import type { Letter } from '../mail/letter'
import { channels } from './channels'
import type { ClassEvent, NoticeEvent } from './events'
import { type Phrases, phrasesIn } from './phrases'
import { wordNotice } from './wording'

function factsOf(event: ClassEvent, { t, about, language }: Phrases): Letter['facts'] {
  const { type, instructor, time } = about(event.class)
  const facts = [
    { label: t('notices.facts.class'), value: type },
    { label: t('notices.facts.instructor'), value: instructor },
    { label: t('notices.facts.day'), value: formatDay(event.class.startsAt, language, 'long') },
    { label: t('notices.facts.time'), value: `${time} ${studioZoneName[language]}` },
  ]
  if (!('bookingId' in event)) return facts
  return [...facts, { label: t('notices.facts.bike'), value: String(event.bikeNumber) }]
}

export function noticeLetter(event: NoticeEvent, language: Language, happenedAt: Date): Letter {
  const phrases = phrasesIn(language)
  const { title, body } = wordNotice(event, language, happenedAt)
  const note = phrases.t(channels[event.kind].setting ? 'notices.optionalNote' : 'notices.note')
  const letter = { subject: title, heading: title, paragraphs: [body], note }
  if (!('class' in event)) return letter
  // With its day in the subject, a mail is not folded into the thread of an earlier class.
  const subject = `${title} · ${formatDay(event.class.startsAt, language)}`
  return { ...letter, subject, facts: factsOf(event, phrases) }
}
