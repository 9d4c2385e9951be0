import type { Language } from '@nabda/core/contract/account'
import type { ClassSummary } from '@nabda/core/contract/classes'
import { type Bilingual, embed, inLanguage } from '@nabda/core/format/text'
import { formatDay, formatTime } from '@nabda/core/format/time'
import { textIn, type Translate } from '../text/translate'

/** A sentence that does not apply is false. */
export type Sentences = [title: string, ...body: (string | false)[]]

/** The pieces that many notices share, in one language. */
export type Phrases = {
  t: Translate
  language: Language
  name: (named: Bilingual<'name'>) => string
  /** "Thu, 7 Jan at 6:30 PM" */
  when: (instant: string) => string
  about: (session: ClassSummary) => Record<'type' | 'instructor' | 'time' | 'when', string>
}

export function phrasesIn(language: Language): Phrases {
  const t = textIn(language)
  const name: Phrases['name'] = (named) => embed(inLanguage(named, 'name', language), language)
  const when: Phrases['when'] = (instant) =>
    t('notices.when', { day: formatDay(instant, language), time: formatTime(instant, language) })
  const about: Phrases['about'] = (session) => ({
    type: embed(inLanguage(session, 'type', language), language),
    instructor: name(session.instructor),
    time: formatTime(session.startsAt, language),
    when: when(session.startsAt),
  })
  return { t, language, name, when, about }
}
