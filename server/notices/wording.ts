import type { Language } from '@nabda/core/contract/account'
import { aboutAccount } from './accountWording'
import { aboutClass } from './classWording'
import type { NoticeEvent } from './events'
import { phrasesIn } from './phrases'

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
