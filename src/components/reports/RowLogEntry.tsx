import {
  ACTION_CATEGORIES,
  type StaffLogCategory,
  type StaffLogEntry,
} from '@nabda/core/contract/studio/staffLog'
import type { LucideIcon } from 'lucide-react-native'
import Banknote from 'lucide-react-native/icons/banknote'
import Bike from 'lucide-react-native/icons/bike'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import User from 'lucide-react-native/icons/user'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import ButtonIcon from '../common/ButtonIcon'
import Row from '../common/Row'
import Text from '../common/Text'
import { describeLogEntry } from './describeLogEntry'

type Props = {
  entry: StaffLogEntry
  onOpenRider: (riderId: string) => void
  onOpenClass: (classId: string) => void
}

const CATEGORY_ICONS: Record<StaffLogCategory, LucideIcon> = {
  money: Banknote,
  desk: Bike,
  riders: User,
  studio: LayoutGrid,
}

export default function RowLogEntry({ entry, onOpenRider, onOpenClass }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { actor, rider, class: session, note } = entry
  const openRider = rider?.name ? () => onOpenRider(rider.id) : undefined
  const openClass = session ? () => onOpenClass(session.id) : undefined
  const actorName = actor ? (actor.name ?? t('reports.log.deletedActor')) : t('reports.log.admin')
  return (
    <Row
      icon={CATEGORY_ICONS[ACTION_CATEGORIES[entry.action]]}
      title={describeLogEntry(entry, t, format)}
      onPress={openRider ?? openClass}
      trailing={
        openRider &&
        openClass && (
          <ButtonIcon
            filled
            icon={ClipboardList}
            label={t('reports.log.openRoster')}
            onPress={openClass}
          />
        )
      }>
      {session && (
        <Text variant="small">
          {format.join(format.pick(session, 'type'), format.dayTime(session.startsAt))}
        </Text>
      )}
      {note ? <Text variant="small">{t('reports.log.note', { note })}</Text> : null}
      <Text variant="caption" color="quiet">
        {format.join(actorName, format.time(entry.createdAt))}
      </Text>
    </Row>
  )
}
