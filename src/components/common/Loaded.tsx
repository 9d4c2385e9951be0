import type { ReactElement, ReactNode } from 'react'
import { type Query, dataToShow } from '../../global/query'
import StateError from './StateError'
import StateLoading from './StateLoading'

type Props<Data> = {
  query: Query<Data>
  /** Replaces the default skeleton of list rows. */
  skeleton?: ReactElement
  children: (data: NonNullable<Data>) => ReactNode
}

/** Shows a query's data, or else its loading, error or offline state. */
export default function Loaded<Data>({ query, skeleton, children }: Props<Data>): ReactElement {
  const data = dataToShow(query)
  if (data !== undefined && data !== null) return <>{children(data)}</>
  if (query.error) return <StateError error={query.error} onRetry={query.refetch} />
  return skeleton ?? <StateLoading />
}
