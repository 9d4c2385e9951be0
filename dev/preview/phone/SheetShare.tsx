import type { ReactElement } from 'react'
import { sharedText } from '../services/sharing'
import { useSetting } from '../setting'

export default function SheetShare(): ReactElement | null {
  const text = useSetting(sharedText)
  if (text === null) return null
  const close = (): void => sharedText.set(null)
  return (
    <div className="system-card share" role="dialog" aria-label="Share">
      <strong>Share</strong>
      <span dir="auto">{text}</span>
      <div>
        <button onClick={() => void navigator.clipboard.writeText(text).finally(close)}>
          Copy
        </button>
        <button onClick={close}>Dismiss</button>
      </div>
    </div>
  )
}
