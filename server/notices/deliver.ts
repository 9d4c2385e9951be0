import { defaultNoticeSettings } from '@nabda/core/contract/notices'
import type { Context } from '../context'
import { enqueueJob } from '../jobs/enqueue'
import { channels, getNoticeLink } from './channels'
import { noticeLetter } from './letter'
import { takeWaitingNotices, type WaitingNotice } from './queries'
import { wordNotice } from './wording'

const NOTICES_PER_JOB = 100

function shouldDeliver({ event, settings, isOutdated }: WaitingNotice): boolean {
  const { setting } = channels[event.kind]
  const isEnabled = !setting || (settings ?? defaultNoticeSettings)[setting]
  return isEnabled && !isOutdated
}

function sendNotice(ctx: Context, notice: WaitingNotice): Promise<void> {
  const { id, serial, userId, aboutUserId, createdAt, event } = notice
  const texts = { en: wordNotice(event, 'en', createdAt), ar: wordNotice(event, 'ar', createdAt) }
  const { title, body } = texts[notice.language]
  return ctx.pushSender.send(userId, title, body, {
    id,
    serial,
    aboutUserId,
    createdAt,
    texts,
    kind: event.kind,
    link: getNoticeLink(event),
    writeLetter: channels[event.kind].byMail
      ? (language) => noticeLetter(event, language, createdAt)
      : null,
  })
}

/** A notice leaves the outbox only once it is sent. One that fails holds up no other. */
export async function deliverNotices(ctx: Context): Promise<void> {
  const waiting = await takeWaitingNotices(ctx.db, ctx.clock.now(), NOTICES_PER_JOB)
  for (const notice of waiting) {
    try {
      if (shouldDeliver(notice)) await sendNotice(ctx, notice)
      await ctx.db.deleteFrom('noticeOutbox').where('id', '=', notice.id).execute()
    } catch (error) {
      ctx.log.error({ err: error, kind: notice.event.kind }, 'a notice could not be sent')
    }
  }
  if (waiting.length === NOTICES_PER_JOB) await enqueueJob(ctx.db, 'deliverNotices')
}
