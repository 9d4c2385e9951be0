import { useState } from 'react'

/** State that starts afresh when `subject` changes, as a sheet's choices do each time it opens. */
export function useStateWhile<Value>(
  subject: unknown,
  initial: Value,
): [Value, (value: Value) => void] {
  const [chosen, setChosen] = useState<{ subject: unknown; value: Value } | null>(null)
  const isStale = chosen !== null && chosen.subject !== subject
  if (isStale) setChosen(null)
  return [chosen && !isStale ? chosen.value : initial, (value) => setChosen({ subject, value })]
}
