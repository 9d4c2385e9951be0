import { useTranslation } from 'react-i18next'
import { useToast } from '../../global/hooks/useToast'
import { useUpdateMeMutation } from '../../redux/session/endpoints'

export function useSetSharing(): (shareBookings: boolean) => Promise<void> {
  const { t } = useTranslation()
  const toast = useToast()
  const [updateMe] = useUpdateMeMutation()
  return async (shareBookings) => {
    await updateMe({ body: { shareBookings } }).unwrap()
    toast.show(t(shareBookings ? 'friends.sharing.on' : 'friends.sharing.off'))
  }
}
