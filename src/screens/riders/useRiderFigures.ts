import { useTranslation } from 'react-i18next'
import type { Figure } from '../../components/common/Figures'
import { useFormat } from '../../global/hooks/useFormat'
import { useListRiderBookingsQuery, useReadRiderWalletQuery } from '../../redux/riders/endpoints'

export function useRiderFigures(riderId: string): Figure[] {
  const { t } = useTranslation()
  const format = useFormat()
  const { data: wallet } = useReadRiderWalletQuery({ params: { id: riderId } })
  const { data: bookings } = useListRiderBookingsQuery({ params: { id: riderId } })
  const formatCount = (count?: number): string => (count === undefined ? '–' : format.number(count))
  return [
    wallet?.membershipEndsAt
      ? { value: format.dayMonth(wallet.membershipEndsAt), label: t('riders.figures.member') }
      : { value: formatCount(wallet?.balance), label: t('riders.figures.credits') },
    { value: formatCount(bookings?.upcoming.length), label: t('riders.figures.upcoming') },
    { value: formatCount(bookings?.totals.rides), label: t('riders.figures.rides') },
  ]
}
