import type { ReactNode } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { scrubError } from './scrubError'

type Props = { children: ReactNode }

/** A render error that nothing catches skips the global handler and crashes with its own message. */
export default function BoundaryScrub({ children }: Props): ReactNode {
  return <ErrorBoundary fallbackRender={throwScrubbed}>{children}</ErrorBoundary>
}

function throwScrubbed({ error }: FallbackProps): never {
  throw scrubError(error)
}
