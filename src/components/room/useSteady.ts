import { useCallback, useLayoutEffect, useRef } from 'react'

type Handler<Value> = (value: Value) => void

/** The latest handler behind one unchanging function, so that memoised children keep still. */
export function useSteady<Value>(handler: Handler<Value> | undefined): Handler<Value> | undefined {
  const latest = useRef(handler)
  useLayoutEffect(() => {
    latest.current = handler
  })
  const steady = useCallback((value: Value) => latest.current?.(value), [])
  return handler && steady
}
