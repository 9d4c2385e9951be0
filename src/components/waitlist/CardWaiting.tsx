import type { WaitlistEntry } from '@nabda/core/contract/waitlist'
import { cancelPhase } from '@nabda/core/rules/cancellation'
import Bike from 'lucide-react-native/icons/bike'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import CardRide from '../bookings/CardRide'
import DiscNumber from '../bookings/DiscNumber'
import { useDeadline } from '../bookings/useDeadline'
import Button from '../common/Button'
import ButtonGroup from '../common/ButtonGroup'
import Note from '../common/Note'

type Props = {
  entry: WaitlistEntry
  now: number
  onOpen: () => void
  onBook: () => void
  onBuy: () => void
  onReadWaiver: () => void
  onChangeWait: () => void
  onLeave: () => void
}

export default function CardWaiting({
  entry,
  onBook,
  onBuy,
  onReadWaiver,
  onChangeWait,
  onLeave,
  ...card
}: Props): ReactElement {
  const { t } = useTranslation()
  const deadline = useDeadline(card.now)
  const { bikeIsFree, cancelBy, class: session, obstacle, position } = entry

  function nextStep(): { label: string; onPress: () => void } | null {
    if (bikeIsFree) return { label: t('bookings.waitlist.bookIt'), onPress: onBook }
    if (obstacle === 'no_credit') return { label: t('wallet.buyRides'), onPress: onBuy }
    if (obstacle !== 'waiver_required') return null
    return { label: t('classes.map.readWaiver'), onPress: onReadWaiver }
  }

  const step = nextStep()
  const reason = obstacle && t(`bookings.waitlist.skipReason.${obstacle}`)
  return (
    <CardRide
      {...card}
      session={session}
      disc={
        <DiscNumber
          look="muted"
          caption={t('bookings.waitlist.inLine')}
          number={position}
          label={t('bookings.waitlist.position', { position })}
        />
      }
      status={
        entry.onlyWhileRefundable
          ? t('bookings.waitlist.waitsUntil', { when: deadline(cancelBy) })
          : t('bookings.waitlist.waitsUntilStart')
      }>
      {bikeIsFree && (
        <Note
          tone="accent"
          icon={Bike}
          title={t('bookings.waitlist.bikeIsFree')}
          text={
            reason
              ? t('bookings.waitlist.wasSkipped', { reason })
              : t('bookings.waitlist.bookYourself')
          }
        />
      )}
      {reason && !bikeIsFree ? (
        <Note
          tone="warning"
          icon={TriangleAlert}
          text={t('bookings.waitlist.wouldBeSkipped', { reason })}
        />
      ) : null}
      <ButtonGroup>
        {step && <Button small needsNetwork {...step} />}
        {!bikeIsFree && cancelPhase({ ...session, cancelBy }, card.now) === 'free' && (
          <Button
            small
            needsNetwork
            variant="outlined"
            label={t('bookings.waitlist.change')}
            onPress={onChangeWait}
          />
        )}
        <Button
          small
          needsNetwork
          variant="grey"
          label={t('bookings.waitlist.leave')}
          onPress={onLeave}
        />
      </ButtonGroup>
    </CardRide>
  )
}
