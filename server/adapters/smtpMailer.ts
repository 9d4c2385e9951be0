import { createTransport } from 'nodemailer'
import { type Environment, isLoopback } from '../environment'
import type { Mailer } from '../mail/mailer'

// A rider is waiting for her code, so a silent mail server must fail soon.
const TIMEOUT_MS = 8000

export function createSmtpMailer(env: Environment): Mailer {
  const url = new URL(env.SMTP_URL)
  if (!isLoopback(url)) url.searchParams.set('requireTLS', 'true')
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(timeout)) url.searchParams.set(timeout, String(TIMEOUT_MS))
  }
  const transport = createTransport(url.href, { from: env.MAIL_FROM })
  return { send: async (mail) => void (await transport.sendMail(mail)) }
}
