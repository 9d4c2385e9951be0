import type { Role } from '@nabda/core/contract/account'
import type { RiderRecord } from '@nabda/core/contract/studio/riders'
import Ban from 'lucide-react-native/icons/ban'
import Shield from 'lucide-react-native/icons/shield'
import UserCheck from 'lucide-react-native/icons/user-check'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Divider from '../../components/common/Divider'
import Row from '../../components/common/Row'
import Sheet from '../../components/common/Sheet'
import SheetConfirm from '../../components/common/SheetConfirm'
import FormDeactivation from '../../components/riders/FormDeactivation'
import FormRole from '../../components/riders/FormRole'
import { useRiderName } from '../../components/riders/useRiderName'
import { useOpenTab } from '../../global/hooks/useAppNavigation'
import { useToast } from '../../global/hooks/useToast'
import {
  useDeactivateRiderMutation,
  useReactivateRiderMutation,
  useSetRoleMutation,
} from '../../redux/riders/endpoints'
import { useUser } from '../../redux/session/useUser'

type Props = { rider: RiderRecord }

/** Her role, and whether she may use the studio at all. */
export default function MenuStanding({ rider }: Props): ReactElement {
  const { t } = useTranslation()
  const toast = useToast()
  const openTab = useOpenTab()
  const name = useRiderName()(rider)
  const ownAccount = useUser().id === rider.id
  const [setRole] = useSetRoleMutation()
  const [deactivate] = useDeactivateRiderMutation()
  const [reactivate] = useReactivateRiderMutation()
  const [sheet, setSheet] = useState<'role' | 'deactivate' | 'reactivate' | null>(null)
  const params = { id: rider.id }
  const close = (): void => setSheet(null)

  async function finish(request: { unwrap: () => Promise<unknown> }, done: string): Promise<void> {
    await request.unwrap()
    close()
    toast.show(done)
  }

  async function saveRole(role: Role): Promise<void> {
    await finish(setRole({ params, body: { role } }), t('common.saved'))
    if (ownAccount) openTab('Classes')
  }

  return (
    <View>
      <Divider />
      <Row
        bare
        icon={Shield}
        title={t('riders.role')}
        value={t(`riders.roles.${rider.role}.name`)}
        onPress={() => setSheet('role')}
      />
      {rider.deactivatedAt ? (
        <Row
          bare
          icon={UserCheck}
          title={t('riders.reactivate.title')}
          onPress={() => setSheet('reactivate')}
        />
      ) : (
        <Row
          bare
          danger
          icon={Ban}
          title={t('riders.deactivate.title')}
          onPress={() => setSheet('deactivate')}
        />
      )}
      <Sheet visible={sheet === 'role'} title={t('riders.role')} onClose={close}>
        <FormRole current={rider.role} ownAccount={ownAccount} onSave={saveRole} />
      </Sheet>
      <Sheet visible={sheet === 'deactivate'} title={t('riders.deactivate.title')} onClose={close}>
        <FormDeactivation
          name={name}
          onSave={(body) => finish(deactivate({ params, body }), t('riders.deactivate.done'))}
        />
      </Sheet>
      <SheetConfirm
        visible={sheet === 'reactivate'}
        title={t('riders.reactivate.title')}
        message={t('riders.reactivate.message', { name })}
        confirmLabel={t('riders.reactivate.confirm')}
        onConfirm={() => finish(reactivate({ params }), t('riders.reactivate.done'))}
        onClose={close}
      />
    </View>
  )
}
