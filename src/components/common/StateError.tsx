import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { isUnanswered } from '../../global/apiError'
import { useErrorText } from '../../global/hooks/useErrorText'
import StateEmpty from './StateEmpty'

type Props = { error: unknown; onRetry: () => unknown }

export default function StateError({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation()
  const errorText = useErrorText()
  const unanswered = isUnanswered(error)
  return (
    <StateEmpty
      icon={unanswered ? WifiOff : CircleAlert}
      title={t(unanswered ? 'common.noConnection' : 'common.loadFailed')}
      message={unanswered ? t('common.loadsWhenOnline') : errorText(error)}
      action={{ label: t('common.retry'), variant: 'outlined', onPress: onRetry }}
    />
  )
}
