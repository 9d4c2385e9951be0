import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import StateError from '../../components/common/StateError'
import StateLoading from '../../components/common/StateLoading'
import type { Query } from '../../global/query'

type Props = { title: string; query: Pick<Query, 'error' | 'refetch'>; isGone?: boolean }

/** Stands in for an editor until its subject has loaded, or when that is no longer there. */
export default function ScreenAwaiting({ title, query, isGone }: Props): ReactElement {
  const { t } = useTranslation()
  const waiting = query.error ? (
    <StateError error={query.error} onRetry={query.refetch} />
  ) : (
    <StateLoading />
  )
  return (
    <Screen title={title} body="flush">
      {isGone ? <StateEmpty icon={SearchX} title={t('common.errors.not_found')} /> : waiting}
    </Screen>
  )
}
