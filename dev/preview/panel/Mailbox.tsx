import { formatTime } from '@nabda/core/format/time'
import { type ReactElement, useState } from 'react'
import type { CaughtMail } from '../../server/mailCatcher'
import { useDevList } from './useDevList'

export default function Mailbox(): ReactElement {
  const mails = useDevList<CaughtMail>('/dev/mail')
  const [opened, setOpened] = useState<CaughtMail | null>(null)
  return (
    <section className="mailbox">
      <h2>Mailbox</h2>
      <div className="mails">
        {mails.length === 0 && <p>Sign-in codes, receipts and notices arrive here.</p>}
        {mails.map((mail) => (
          <button key={mail.id} onClick={() => setOpened(mail)}>
            <strong dir="auto">{mail.subject}</strong>
            <small>{`${mail.to} · ${formatTime(mail.receivedAt, 'en')}`}</small>
          </button>
        ))}
      </div>
      {opened && (
        <dialog
          ref={(dialog) => dialog?.showModal()}
          aria-label={opened.subject}
          onClose={() => setOpened(null)}>
          <form method="dialog">
            <strong dir="auto">{opened.subject}</strong>
            <button>Close</button>
          </form>
          {opened.html ? (
            <iframe title={opened.subject} sandbox="" srcDoc={opened.html} />
          ) : (
            <pre>{opened.text}</pre>
          )}
        </dialog>
      )}
    </section>
  )
}
