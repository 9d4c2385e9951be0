import type { DeletionCost } from '@nabda/core/contract/account'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import Clock from 'lucide-react-native/icons/clock'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Ticket from 'lucide-react-native/icons/ticket'
import UserX from 'lucide-react-native/icons/user-x'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import Row from '../common/Row'

type Props = { cost: DeletionCost }

export default function ListLosses({ cost }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { credits, returnedCredits, membershipEndsAt, bookings, waitlists, hasPendingOrder } = cost
  const noMoney = t('account.deletion.noMoney')
  return (
    <View>
      {credits > 0 && (
        <Row
          bare
          danger
          icon={Wallet}
          title={t('account.deletion.credits', { count: credits })}
          detail={
            returnedCredits > 0 ? `${t('account.deletion.includesBooked')} ${noMoney}` : noMoney
          }
        />
      )}
      {membershipEndsAt ? (
        <Row
          bare
          danger
          icon={Ticket}
          title={t('account.deletion.membership', { date: format.date(membershipEndsAt) })}
          detail={noMoney}
        />
      ) : null}
      {hasPendingOrder && (
        <Row
          bare
          danger
          icon={Clock}
          title={t('account.deletion.pendingOrder')}
          detail={t('account.deletion.pendingOrderDetail')}
        />
      )}
      {bookings > 0 && (
        <Row bare icon={CalendarX} title={t('account.deletion.bookings', { count: bookings })} />
      )}
      {waitlists > 0 && <Row bare icon={Hourglass} title={t('account.deletion.waitlists')} />}
      <Row
        bare
        icon={UserX}
        title={t('account.deletion.erased')}
        detail={t('account.deletion.erasedDetail')}
      />
    </View>
  )
}
