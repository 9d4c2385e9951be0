import type { ReactElement } from 'react'
import { logInAs } from './testLogin'
import { useDevList } from './useDevList'

type Login = { key: string; label: string; email: string }

export default function Logins(): ReactElement {
  const logins = useDevList<Login>('/dev/logins')
  return (
    <section>
      <h2>Test logins</h2>
      <div className="logins">
        {logins.map(({ key, label, email }) => (
          <button key={key} onClick={() => void logInAs(key)}>
            <strong>{label}</strong>
            <small>{email}</small>
          </button>
        ))}
      </div>
    </section>
  )
}
