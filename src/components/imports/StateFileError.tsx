import { MAX_IMPORT_MEGABYTES } from '@nabda/core/contract/studio/imports'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import FileX from 'lucide-react-native/icons/file-x'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { type ApiError, isApiError, isUnanswered } from '../../global/apiError'
import { useErrorText } from '../../global/hooks/useErrorText'
import StateEmpty from '../common/StateEmpty'

type Props = { error: unknown; onRetry: () => void }

function isFileRefusal(error: unknown): error is ApiError {
  return isApiError(error) && (error.status === 400 || error.status === 413)
}

export default function StateFileError({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation()
  const errorText = useErrorText()

  function describeRefusal({ code, field }: ApiError): string | null {
    if (code === 'too_large') return t('imports.refusal.size', { megabytes: MAX_IMPORT_MEGABYTES })
    if (code === 'import_malformed') return t('imports.refusal.row', { row: field })
    if (code === 'import_duplicate_column') return t('imports.refusal.columns', { columns: field })
    return null
  }

  if (isFileRefusal(error)) {
    const message = [errorText(error), describeRefusal(error)].filter(Boolean).join(' ')
    return <StateEmpty icon={FileX} title={t('imports.refusal.title')} message={message} />
  }
  const unanswered = isUnanswered(error)
  return (
    <StateEmpty
      icon={unanswered ? WifiOff : CircleAlert}
      title={t(unanswered ? 'common.noConnection' : 'common.loadFailed')}
      message={errorText(error)}
      action={{ label: t('common.retry'), variant: 'outlined', onPress: onRetry }}
    />
  )
}
