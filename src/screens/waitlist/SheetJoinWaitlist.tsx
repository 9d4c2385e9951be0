import type { WaitlistEntry } from '@nabda/core/contract/waitlist'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDeadline } from '../../components/bookings/useDeadline'
import SheetConfirm from '../../components/common/SheetConfirm'
import TermsWaitlist from '../../components/waitlist/TermsWaitlist'
import { errorCode } from '../../global/apiError'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import { useToast } from '../../global/hooks/useToast'
import { useJoinWaitlistMutation } from '../../redux/bookings/endpoints'
import { useReadWalletQuery } from '../../redux/wallet/endpoints'
import { useLateness } from '../bookings/useLateness'

/** A class to wait for. With `onlyWhileRefundable` she is waiting already, and may choose anew. */
export type Wait = Pick<WaitlistEntry, 'class' | 'cancelBy'> & { onlyWhileRefundable?: boolean }

type Props = { wait: Wait | null; onClose: () => void }

export default function SheetJoinWaitlist({ wait, onClose }: Props): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const format = useFormat()
  const toast = useToast()
  const now = useNow()
  const deadline = useDeadline(now)
  const wallet = useReadWalletQuery(undefined, { skip: !wait }).data
  const [joinWaitlist] = useJoinWaitlistMutation()
  const { late, markLate } = useLateness(wait, now)
  const [choice, setChoice] = useState<boolean>()
  const onlyWhileRefundable = !late && (choice ?? wait?.onlyWhileRefundable ?? true)

  function close(): void {
    setChoice(undefined)
    onClose()
  }

  async function join(classId: string): Promise<void> {
    try {
      const { position, obstacle } = await joinWaitlist({
        params: { id: classId },
        body: { onlyWhileRefundable },
      }).unwrap()
      // The sheet has already warned of missing credit.
      if (obstacle && obstacle !== 'no_credit') {
        const reason = t(`bookings.waitlist.skipReason.${obstacle}`)
        toast.warn(t('bookings.waitlist.joinedButSkipped', { position, reason }))
      } else {
        toast.show(t('bookings.waitlist.position', { position }))
      }
      close()
    } catch (error) {
      const code = errorCode(error)
      if (code === 'forfeit_unconfirmed') return markLate()
      if (code === 'waiver_required') return navigation.navigate('Waiver')
      if (code !== 'class_not_full') throw error
      toast.show(t('bookings.errors.class_not_full'))
      close()
      navigation.navigate('BikeMap', { classId })
    }
  }

  return (
    <SheetConfirm
      visible={wait !== null}
      title={t('bookings.waitlist.title')}
      message={
        wait
          ? t('bookings.waitlist.how', {
              name: format.pick(wait.class, 'type'),
              when: format.zoned(format.dayTime(wait.class.startsAt)),
            })
          : undefined
      }
      confirmLabel={t(
        wait?.onlyWhileRefundable === undefined ? 'bookings.waitlist.join' : 'common.save',
      )}
      onConfirm={() => wait && join(wait.class.id)}
      onClose={close}>
      {wait && (
        <TermsWaitlist
          startsAt={wait.class.startsAt}
          deadline={late ? null : deadline(wait.cancelBy)}
          wallet={wallet}
          onlyWhileRefundable={onlyWhileRefundable}
          onChoose={setChoice}
          onBuy={() => navigation.navigate('Shop', { closesAfterPurchase: true })}
        />
      )}
    </SheetConfirm>
  )
}
