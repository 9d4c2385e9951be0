import { type ReactElement, useContext, useEffect } from 'react'
import GuardLeaving from './GuardLeaving'
import { SheetUnsavedContext } from './overlayContexts'

type Props = { when: boolean }

/** Asks before the sheet or screen that it is in closes over unsaved changes. */
export default function GuardUnsaved({ when }: Props): ReactElement | null {
  const tellSheet = useContext(SheetUnsavedContext)
  useEffect(() => {
    tellSheet?.(when)
    return () => tellSheet?.(false)
  }, [tellSheet, when])
  return tellSheet ? null : <GuardLeaving when={when} />
}
