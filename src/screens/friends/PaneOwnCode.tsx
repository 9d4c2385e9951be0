import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import SheetConfirm from '../../components/common/SheetConfirm'
import CardOwnCode from '../../components/friends/CardOwnCode'
import { useServices } from '../../global/hooks/useServices'
import { useToast } from '../../global/hooks/useToast'
import { useRenewFriendCodeMutation } from '../../redux/friends/endpoints'
import { useUser } from '../../redux/session/useUser'

export default function PaneOwnCode(): ReactElement {
  const { t } = useTranslation()
  const { sharing } = useServices()
  const toast = useToast()
  const user = useUser()
  const [renewCode] = useRenewFriendCodeMutation()
  const [asking, setAsking] = useState(false)

  async function renew(): Promise<void> {
    await renewCode().unwrap()
    setAsking(false)
    toast.show(t('friends.code.renewed'))
  }

  return (
    <>
      <CardOwnCode
        code={user.friendCode}
        onShare={(code) => sharing.shareText(t('friends.code.shareText', { code }))}
        onRenew={() => setAsking(true)}
      />
      <SheetConfirm
        visible={asking}
        title={t('friends.code.renewTitle')}
        message={t('friends.code.renewMessage')}
        confirmLabel={t('friends.code.renewConfirm')}
        onConfirm={renew}
        onClose={() => setAsking(false)}
      />
    </>
  )
}
