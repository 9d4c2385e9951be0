import { useTranslation } from 'react-i18next'
import { useToast } from '../../global/hooks/useToast'
import { useSetSharingMutation } from '../../redux/friends/endpoints'
import { useAppDispatch } from '../../redux/hooks'
import { userChanged } from '../../redux/session/slice'

export function useSetSharing(): (shareBookings: boolean) => Promise<void> {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const toast = useToast()
  const [setSharing] = useSetSharingMutation()
  return async (shareBookings) => {
    dispatch(userChanged(await setSharing({ body: { shareBookings } }).unwrap()))
    toast.show(t(shareBookings ? 'friends.sharing.on' : 'friends.sharing.off'))
  }
}
