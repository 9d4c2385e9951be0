import { deskObstacle } from '@nabda/core/contract/studio/roster'
import { useTranslation } from 'react-i18next'
import { errorCode } from '../../global/apiError'
import { useToast } from '../../global/hooks/useToast'

/** Shows a failure. The usual wording of a booking rule speaks to the rider, not about her. */
export function useDeskRefusal(): (error: unknown) => void {
  const { t } = useTranslation()
  const toast = useToast()
  return (error) => {
    const obstacle = deskObstacle.safeParse(errorCode(error)).data
    if (obstacle) toast.warn(t(`roster.obstacles.${obstacle}`))
    else toast.error(error)
  }
}
