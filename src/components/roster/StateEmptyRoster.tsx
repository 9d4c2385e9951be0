import type { Roster } from '@nabda/core/contract/studio/roster'
import Bike from 'lucide-react-native/icons/bike'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import StateEmpty from '../common/StateEmpty'
import { takesWalkIns } from './seats'

type Props = { roster: Roster; now: number; onBookWalkIn: () => void }

export default function StateEmptyRoster({ roster, now, onBookWalkIn }: Props): ReactElement {
  const { t } = useTranslation()
  if (roster.class.status === 'cancelled') {
    return (
      <StateEmpty
        icon={CalendarX}
        title={t('roster.walkIn.cancelled.title')}
        message={t('roster.empty.cancelled')}
      />
    )
  }
  if (!takesWalkIns(roster, now)) return <StateEmpty icon={Bike} title={t('roster.empty.title')} />
  return (
    <StateEmpty
      icon={Bike}
      title={t('roster.empty.title')}
      message={t('roster.empty.message')}
      action={{ label: t('roster.walkIn.start'), onPress: onBookWalkIn }}
    />
  )
}
