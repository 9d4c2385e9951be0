import { randomInt } from 'node:crypto'
import Fastify from 'fastify'
import { ensureAccount } from '../../server/auth/accounts'
import { signIn } from '../../server/auth/signIn'
import type { Context } from '../../server/context'
import { transact } from '../../server/db/transact'
import { found } from '../../server/refusal'
import type { RunningServer } from '../../server/start'
import { testLogins } from '../sample/people'
import type { MailCatcher } from './mailCatcher'

const MAILS_SHOWN = 50

/** What the preview's panel calls: the test logins and the mailbox. The API itself has neither. */
export async function startPanelApi(ctx: Context, catcher: MailCatcher): Promise<RunningServer> {
  const app = Fastify({ forceCloseConnections: true })
  app.get('/dev/mail', () => catcher.mails.slice(-MAILS_SHOWN).reverse())
  app.get('/dev/logins', () => testLogins)
  app.post<{ Params: { key: string } }>('/dev/logins/:key', async ({ params }) => {
    const login = found(testLogins.find(({ key }) => key === params.key))
    // A new rider is new each time.
    const email = login.key === 'new' ? login.email.replace('@', `${randomInt(1e6)}@`) : login.email
    return signIn(ctx, await transact(ctx, {}, (unit) => ensureAccount(ctx, unit, email)))
  })
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), stop: () => app.close() }
}
