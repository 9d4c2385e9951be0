import { useState } from 'react'

/** Like `useState`, but resets to `initial` whenever `key` changes. */
export function useKeyedState<Value>(
  key: unknown,
  initial: Value,
): [Value, (value: Value) => void] {
  const [entry, setEntry] = useState<{ key: unknown; value: Value } | null>(null)
  const isStale = entry !== null && entry.key !== key
  if (isStale) setEntry(null)
  return [entry && !isStale ? entry.value : initial, (value) => setEntry({ key, value })]
}
