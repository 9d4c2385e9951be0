import type { ScheduledClass } from '@nabda/core/contract/studio/schedule'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Copy from 'lucide-react-native/icons/copy'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import Row from '../common/Row'
import Sheet from '../common/Sheet'

export type ClassAction = 'roster' | 'edit' | 'duplicate' | 'cancel'

type Props = {
  session: ScheduledClass | null
  onChoose: (action: ClassAction, session: ScheduledClass) => void
  onClose: () => void
}

const icons = { roster: ClipboardList, edit: Pencil, duplicate: Copy, cancel: CalendarX }

const offered: Record<ScheduledClass['status'], ClassAction[]> = {
  scheduled: ['roster', 'edit', 'duplicate', 'cancel'],
  completed: ['roster', 'edit', 'duplicate'],
  cancelled: ['roster', 'duplicate'],
}

export default function SheetClassMenu({ session, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const title =
    session && format.join(format.pick(session, 'type'), format.weekdayTime(session.startsAt))
  return (
    <Sheet flush visible={session !== null} title={title ?? ''} onClose={onClose}>
      {session &&
        offered[session.status].map((action) => (
          <Row
            key={action}
            icon={icons[action]}
            danger={action === 'cancel'}
            title={t(`schedule.actions.${action}`)}
            onPress={() => onChoose(action, session)}
          />
        ))}
    </Sheet>
  )
}
