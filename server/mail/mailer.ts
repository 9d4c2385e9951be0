export type MailContent = { subject: string; text: string; html: string }
export type Mail = MailContent & { to: string; messageId?: string }

export interface Mailer {
  send(mail: Mail): Promise<void>
}
