import { type ReactElement, useState } from 'react'
import { deviceLanguage, deviceSize, largeText, noticePermission, offline } from '../settings'
import Logins from './Logins'
import Mailbox from './Mailbox'
import Segments from './Segments'
import SwitchPayment from './SwitchPayment'

/** Beside the phone, or behind a handle where the window is narrow. The app knows nothing of it. */
export default function Panel(): ReactElement {
  const [open, setOpen] = useState(false)
  return (
    <>
      <aside className={open ? 'panel open' : 'panel'}>
        <header>
          <h1>Nabda preview</h1>
          <p>
            The real app on the real server. Each browser tab is its own phone, and light or dark
            follows your system.
          </p>
        </header>
        <Logins />
        <Mailbox />
        <section>
          <h2>This phone</h2>
          <Segments
            label="Network"
            setting={offline}
            options={[
              [false, 'Online'],
              [true, 'Offline'],
            ]}
          />
          <SwitchPayment />
          <Segments
            label="Notices"
            setting={noticePermission}
            options={[
              ['unasked', 'Not asked'],
              ['allowed', 'Allowed'],
              ['denied', 'Denied'],
            ]}
          />
          <Segments
            label="Language"
            setting={deviceLanguage}
            options={[
              ['en', 'English'],
              ['ar', 'Arabic'],
            ]}
          />
          <Segments
            label="Text size"
            setting={largeText}
            options={[
              [false, '100%'],
              [true, '200%'],
            ]}
          />
          <Segments
            label="Screen"
            setting={deviceSize}
            options={[
              ['small', 'Small'],
              ['phone', 'Phone'],
              ['tablet', 'Tablet'],
            ]}
          />
        </section>
      </aside>
      <button className="panel-handle" aria-expanded={open} onClick={() => setOpen(!open)}>
        {open ? 'App' : 'Panel'}
      </button>
    </>
  )
}
