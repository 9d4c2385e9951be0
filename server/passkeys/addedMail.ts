import { formatDayTime } from '@nabda/core/format/time'
import type { Unit } from '../db/transact'
import { queueMail } from '../mail/queue'
import { textIn } from '../text/translate'

/** A passkey survives "sign out everywhere", so one added from a borrowed phone must be reported. */
export function queuePasskeyAddedMail(unit: Unit, userId: string): Promise<void> {
  return queueMail(unit, userId, (language) => {
    const t = textIn(language)
    return {
      subject: t('account.passkeyAdded.subject'),
      heading: t('account.passkeyAdded.heading'),
      paragraphs: [
        t('account.passkeyAdded.lead', { time: formatDayTime(unit.now, language) }),
        t('account.passkeyAdded.advice'),
      ],
    }
  })
}
