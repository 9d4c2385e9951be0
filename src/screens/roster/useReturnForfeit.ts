import { useTranslation } from 'react-i18next'
import { useToast } from '../../global/hooks/useToast'
import { useReturnForfeitMutation } from '../../redux/roster/endpoints'

export function useReturnForfeit(): (booking: { id: string }) => Promise<void> {
  const { t } = useTranslation()
  const toast = useToast()
  const [returnForfeit] = useReturnForfeitMutation()
  return async ({ id }) => {
    const { returned } = await returnForfeit({ params: { id } }).unwrap()
    toast.show(t(`roster.returned.${returned}`))
  }
}
