import type { Context } from '../context'
import { enqueueJob } from '../jobs/enqueue'
import { layOutLetter } from './letter'
import type { Mailer } from './mailer'
import { type DueMail, markMailRejected, takeDueMail } from './queries'

// Few enough that a shutdown can wait for them.
const MAILS_PER_JOB = 10
// About a day's worth, since a mail server that is set up wrongly also refuses addresses.
const TRIES_FOR_A_REFUSED_ADDRESS = 100

type SmtpError = { command?: string; responseCode?: number }

/** Its id is the same at every try, so that a mailbox can drop a repeat. */
async function post({ env, mailer }: Context, mail: DueMail): Promise<void> {
  if (!mail.email) return
  await mailer.send({
    to: mail.email,
    messageId: `<${mail.id}@${new URL(env.PUBLIC_URL).hostname}>`,
    ...layOutLetter(mail.letter, mail.language),
  })
}

/** Resolves to true if more mail may be due. */
async function sendBatch(ctx: Context): Promise<boolean> {
  for (let count = 0; count < MAILS_PER_JOB; count++) {
    const mail = await takeDueMail(ctx.db, ctx.clock.now())
    if (!mail) return false
    try {
      await post(ctx, mail)
    } catch (error) {
      ctx.log.warn({ err: error, tries: mail.tries }, 'an e-mail could not be sent')
      const { command, responseCode } = error as SmtpError
      // Without a responseCode the server is unreachable, and the rest of the batch would time out too.
      if (!responseCode) return false
      if (command === 'DATA') await markMailRejected(ctx.db, mail.id)
      const isRefused = command === 'RCPT TO' && responseCode >= 500
      if (!isRefused || mail.tries < TRIES_FOR_A_REFUSED_ADDRESS) continue
    }
    await ctx.db.deleteFrom('mailOutbox').where('id', '=', mail.id).execute()
  }
  return true
}

const busyMailers = new WeakSet<Mailer>()

/** One at a time in a process, so that a silent mail server cannot hold up every worker. */
export async function sendMail(ctx: Context): Promise<void> {
  if (busyMailers.has(ctx.mailer)) return
  busyMailers.add(ctx.mailer)
  const hasMore = await sendBatch(ctx).finally(() => busyMailers.delete(ctx.mailer))
  if (hasMore) await enqueueJob(ctx.db, 'sendMail')
}
