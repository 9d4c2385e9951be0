import type { Passkey } from '@nabda/core/contract/passkeys'
import KeyRound from 'lucide-react-native/icons/key-round'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import ButtonIcon from '../../components/common/ButtonIcon'
import List from '../../components/common/List'
import Note from '../../components/common/Note'
import Row from '../../components/common/Row'
import Screen from '../../components/common/Screen'
import SheetConfirm from '../../components/common/SheetConfirm'
import StateEmpty from '../../components/common/StateEmpty'
import { useFormat } from '../../global/hooks/useFormat'
import { useServices } from '../../global/hooks/useServices'
import { useToast } from '../../global/hooks/useToast'
import { useListPasskeysQuery, useRemovePasskeyMutation } from '../../redux/passkeys/endpoints'
import { useCeremonies } from './useCeremonies'

export default function Passkeys(): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const toast = useToast()
  const isSupported = useServices().passkeys.isSupported()
  const ceremonies = useCeremonies()
  const query = useListPasskeysQuery()
  const [removePasskey] = useRemovePasskeyMutation()
  const [chosen, setChosen] = useState<Passkey | null>(null)

  async function add(): Promise<void> {
    if (await ceremonies.add()) toast.show(t('passkeys.added'))
  }

  async function remove(): Promise<void> {
    if (chosen) await removePasskey({ params: { id: chosen.id } }).unwrap()
    setChosen(null)
    toast.show(t('passkeys.removed'))
  }

  function rowOf(passkey: Passkey): ReactElement {
    const title = passkey.provider ?? t('passkeys.one')
    const added = t('passkeys.addedOn', { date: format.date(passkey.createdAt) })
    const used = passkey.lastUsedAt
      ? t('passkeys.usedOn', { date: format.date(passkey.lastUsedAt) })
      : t('passkeys.unused')
    const label = format.list([t('common.remove'), title, added])
    return (
      <Row
        icon={KeyRound}
        title={title}
        detail={`${added}\n${used}`}
        trailing={<ButtonIcon icon={Trash2} label={label} onPress={() => setChosen(passkey)} />}
      />
    )
  }

  return (
    <Screen
      title={t('passkeys.title')}
      query={query}
      body="fixed"
      footer={
        isSupported ? (
          <Button needsNetwork label={t('passkeys.add')} onPress={add} />
        ) : (
          <Note text={t('passkeys.unsupported')} />
        )
      }>
      <List
        query={query}
        items={query.data?.passkeys}
        keyOf={(passkey) => passkey.id}
        renderItem={rowOf}
        empty={
          <StateEmpty
            icon={KeyRound}
            title={t('passkeys.empty')}
            message={t('passkeys.explained')}
          />
        }
      />
      <SheetConfirm
        danger
        visible={chosen !== null}
        title={t('passkeys.removeTitle')}
        message={t('passkeys.removeMessage')}
        confirmLabel={t('passkeys.remove')}
        cancelLabel={t('passkeys.keep')}
        onConfirm={remove}
        onClose={() => setChosen(null)}
      />
    </Screen>
  )
}
