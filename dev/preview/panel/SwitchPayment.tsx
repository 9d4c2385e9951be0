import type { ReactElement } from 'react'
import { billing, payment } from '../services/billing'
import Segments from './Segments'

export default function SwitchPayment(): ReactElement {
  return (
    <>
      <Segments
        label="Payment"
        setting={payment}
        options={[
          ['succeed', 'Succeed'],
          ['decline', 'Decline'],
          ['pending', 'Stay pending'],
        ]}
      />
      <div className="segments" role="group" aria-label="Pending payments">
        <span>Pending</span>
        <div>
          <button onClick={() => void billing.settlePending(true)}>Approve now</button>
          <button onClick={() => void billing.settlePending(false)}>Refuse silently</button>
        </div>
      </div>
    </>
  )
}
