import type { UserChanges } from '@nabda/core/contract/account'
import { useTranslation } from 'react-i18next'
import { useCloseScreen } from '../../global/hooks/useAppNavigation'
import { useToast } from '../../global/hooks/useToast'
import { useUpdateMeMutation } from '../../redux/session/endpoints'

export function useSaveAndLeave(): (changes: UserChanges) => Promise<void> {
  const { t } = useTranslation()
  const closeScreen = useCloseScreen()
  const toast = useToast()
  const [updateMe] = useUpdateMeMutation()
  return async (body) => {
    await updateMe({ body }).unwrap()
    toast.show(t('common.saved'))
    closeScreen()
  }
}
