import type { WalkInCheck } from '@nabda/core/contract/studio/roster'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import StateEmpty from '../common/StateEmpty'

type Props = { obstacle: NonNullable<WalkInCheck['obstacle']>; onRetry: () => unknown }

export default function StateBlocked({ obstacle, onRetry }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <StateEmpty
      icon={CircleAlert}
      title={t('roster.walkIn.blocked')}
      message={t(`roster.obstacles.${obstacle}`)}
      action={{ label: t('roster.walkIn.checkAgain'), variant: 'outlined', onPress: onRetry }}
    />
  )
}
