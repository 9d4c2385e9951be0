import type { WaitingRider } from '@nabda/core/contract/studio/roster'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import SectionTitle from '../common/SectionTitle'
import RowWaiting from './RowWaiting'

type Props = { waitlist: WaitingRider[]; onSelect: (riderId: string) => void }

/** Heads the walk-in search, because a no-show's bike is not offered to the waitlist automatically. */
export default function ListWaitlistSuggestions({
  waitlist,
  onSelect,
}: Props): ReactElement | null {
  const { t } = useTranslation()
  if (waitlist.length === 0) return null
  return (
    <>
      <SectionTitle inset title={t('roster.waitlist')} />
      {waitlist.map((rider) => (
        <RowWaiting
          bookable
          key={rider.userId}
          rider={rider}
          onPress={onSelect}
          onBook={onSelect}
        />
      ))}
      <SectionTitle inset title={t('riders.groups.all')} />
    </>
  )
}
