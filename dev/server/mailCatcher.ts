import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

export type CaughtMail = {
  id: string
  to: string
  subject: string
  text: string
  html: string
  receivedAt: string
}

export type MailCatcher = {
  url: string
  /** Oldest first. */
  mails: CaughtMail[]
  stop(): Promise<void>
  /** Listens again on the same port, after a `stop`. */
  resume(): Promise<void>
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const mails: CaughtMail[] = []

  async function listen(port: number): Promise<SMTPServer> {
    const smtp = new SMTPServer({
      closeTimeout: 50,
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, session, done) => {
        const to = session.envelope.rcptTo.map((recipient) => recipient.address).join(', ')
        simpleParser(stream).then(({ subject = '', text = '', html }) => {
          const receivedAt = new Date().toISOString()
          mails.push({ id: randomUUID(), to, subject, text, html: html || '', receivedAt })
          done()
        }, done)
      },
    })
    // A sender that is killed mid-mail resets its connection.
    smtp.on('error', () => {})
    await once(smtp.listen(port, '127.0.0.1'), 'listening')
    return smtp
  }

  let smtp = await listen(0)
  const { port } = smtp.server.address() as AddressInfo
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    stop: () => new Promise((resolve) => smtp.close(() => resolve())),
    resume: async () => void (smtp = await listen(port)),
  }
}
