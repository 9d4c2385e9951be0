import type { BookingLists } from '@nabda/core/contract/bookings'
import type { WaitlistEntry } from '@nabda/core/contract/waitlist'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import List from '../../components/common/List'
import SheetConfirm from '../../components/common/SheetConfirm'
import StateEmpty from '../../components/common/StateEmpty'
import CardWaiting from '../../components/waitlist/CardWaiting'
import { useAppNavigation, useOpenTab } from '../../global/hooks/useAppNavigation'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import { useToast } from '../../global/hooks/useToast'
import type { Query } from '../../global/query'
import { useLeaveWaitlistMutation } from '../../redux/bookings/endpoints'
import SheetJoinWaitlist from './SheetJoinWaitlist'

type Props = { query: Query<BookingLists>; entries: WaitlistEntry[] | undefined }

export default function ListWaitlist({ query, entries }: Props): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const openTab = useOpenTab()
  const format = useFormat()
  const toast = useToast()
  const now = useNow()
  const [leaveWaitlist] = useLeaveWaitlistMutation()
  // By id, so that a sheet closes by itself if her turn comes while it is open.
  const [changingId, setChangingId] = useState<string>()
  const [leavingId, setLeavingId] = useState<string>()
  const leaving = entries?.find(({ id }) => id === leavingId)

  async function leave(classId: string): Promise<void> {
    await leaveWaitlist({ params: { id: classId } }).unwrap()
    setLeavingId(undefined)
    toast.show(t('bookings.waitlist.left'))
  }

  return (
    <>
      <List
        query={query}
        items={entries}
        keyOf={({ id }) => id}
        renderItem={(entry) => (
          <CardWaiting
            entry={entry}
            now={now}
            onOpen={() => navigation.navigate('ClassDetail', { classId: entry.classId })}
            onBook={() => navigation.navigate('BikeMap', { classId: entry.classId })}
            onBuy={() => navigation.navigate('Shop', { closesAfterPurchase: true })}
            onReadWaiver={() => navigation.navigate('Waiver')}
            onChangeWait={() => setChangingId(entry.id)}
            onLeave={() => setLeavingId(entry.id)}
          />
        )}
        empty={
          <StateEmpty
            icon={Hourglass}
            title={t('bookings.waitlist.emptyTitle')}
            message={t('bookings.waitlist.emptyMessage')}
            action={{ label: t('bookings.findClass'), onPress: () => openTab('Classes') }}
          />
        }
      />
      <SheetJoinWaitlist
        wait={entries?.find(({ id }) => id === changingId) ?? null}
        onClose={() => setChangingId(undefined)}
      />
      <SheetConfirm
        danger
        visible={leaving !== undefined}
        title={t('bookings.waitlist.leaveTitle')}
        message={
          leaving &&
          t('bookings.waitlist.leaveMessage', {
            position: leaving.position,
            name: format.pick(leaving.class, 'type'),
          })
        }
        confirmLabel={t('bookings.waitlist.leaveConfirm')}
        cancelLabel={t('bookings.waitlist.stay')}
        onConfirm={() => leaving && leave(leaving.classId)}
        onClose={() => setLeavingId(undefined)}
      />
    </>
  )
}
