import type { Roster } from '@nabda/core/contract/studio/roster'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Pencil from 'lucide-react-native/icons/pencil'
import Wrench from 'lucide-react-native/icons/wrench'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Row from '../../components/common/Row'
import Sheet from '../../components/common/Sheet'
import FormMessage from '../../components/roster/FormMessage'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useFormat } from '../../global/hooks/useFormat'
import { useToast } from '../../global/hooks/useToast'
import { useMessageClassMutation } from '../../redux/roster/endpoints'

type Props = { roster: Roster; visible: boolean; onClose: () => void }

/** The menu for the class as a whole, and the message that it leads to. */
export default function SheetsClass({ roster, visible, onClose }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const toast = useToast()
  const [messageClass] = useMessageClassMutation()
  const [writing, setWriting] = useState(false)
  const { id, instructor, roomId } = roster.class
  const title = format.join(format.pick(roster.class, 'type'), format.pick(instructor, 'name'))
  return (
    <>
      <Sheet flush visible={visible} title={title} onClose={onClose}>
        <Row
          icon={MessageSquare}
          title={t('roster.message.title')}
          onPress={() => {
            onClose()
            setWriting(true)
          }}
        />
        <Row
          icon={Wrench}
          title={t('roster.bikeService')}
          onPress={() => {
            onClose()
            navigation.navigate('Rooms', { roomId })
          }}
        />
        <Row
          icon={Pencil}
          title={t('roster.editClass')}
          onPress={() => {
            onClose()
            navigation.navigate('ClassEditor', { classId: id })
          }}
        />
      </Sheet>
      <Sheet visible={writing} title={t('roster.message.title')} onClose={() => setWriting(false)}>
        <FormMessage
          roster={roster}
          onSend={async (body) => {
            const { sentTo: count } = await messageClass({ params: { id }, body }).unwrap()
            setWriting(false)
            toast.show(t('roster.message.sent', { count }))
          }}
        />
      </Sheet>
    </>
  )
}
