import type { Context } from '../context'
import { layOutLetter } from './letter'
import { type DueMail, takeDueMail } from './queries'

// About a day, since a mail server that is set up wrongly also refuses addresses.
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

export async function sendMail(ctx: Context): Promise<void> {
  let mail: DueMail | undefined
  while ((mail = await takeDueMail(ctx.db, ctx.clock.now()))) {
    try {
      await post(ctx, mail)
    } catch (error) {
      ctx.log.warn({ err: error, tries: mail.tries }, 'an e-mail could not be sent')
      const { command, responseCode } = error as SmtpError
      // No answer at all is an outage, and the rest would only wait for the same silence.
      if (!responseCode) return
      const isRefused = command === 'RCPT TO' && responseCode >= 500
      if (!isRefused || mail.tries < TRIES_FOR_A_REFUSED_ADDRESS) continue
    }
    await ctx.db.deleteFrom('mailOutbox').where('id', '=', mail.id).execute()
  }
}
