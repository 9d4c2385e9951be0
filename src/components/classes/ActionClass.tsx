import type { TimetableClass } from '@nabda/core/contract/classes'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import Button from '../common/Button'
import Text from '../common/Text'
import type { Standing } from './standing'

type Props = {
  session: TimetableClass
  standing: Standing
  /** She is choosing a class to move to, so only one with a free bike has a button. */
  moving: boolean
  onPress: () => void
}

type Offer = Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'needsNetwork'>

/** The end of a class's card: what she can do, or why she can do nothing. */
export default function ActionClass({ session, standing, moving, onPress }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { capacity, myBooking, myWaitlistPosition: position, opensAt, spotsLeft: free } = session

  function offerOrReason(): Offer | string {
    switch (standing) {
      case 'open':
        return { label: t(`classes.action.${moving ? 'moveHere' : 'book'}`), needsNetwork: true }
      case 'booked':
        if (moving) return t('classes.action.booked')
        return { label: t('common.bike', { number: myBooking?.bikeNumber }), variant: 'accent' }
      case 'waiting':
      case 'full':
        if (moving) return t('classes.action.full')
        return position
          ? { label: t('classes.action.inLine', { position }), variant: 'outlined' }
          : { label: t('classes.action.waitlist'), variant: 'grey', needsNetwork: true }
      default:
        return t(`classes.action.${standing === 'notOpen' ? 'opens' : standing}`)
    }
  }

  const offer = offerOrReason()
  if (typeof offer === 'string') {
    return (
      <View accessible>
        <Text variant="label" color="quiet" align="center">
          {offer}
        </Text>
        {standing === 'notOpen' && (
          <Text
            variant="caption"
            color="quiet"
            align="center">{`${format.day(opensAt)}\n${format.time(opensAt)}`}</Text>
        )}
      </View>
    )
  }
  const spokenLabel = t('classes.action.spoken', {
    action: offer.label,
    name: format.pick(session, 'type'),
    time: format.time(session.startsAt),
  })
  return (
    <>
      <Button small {...offer} spokenLabel={spokenLabel} onPress={onPress} />
      <Text variant="caption" color="quiet" align="center">
        {t('classes.left', { free, capacity })}
      </Text>
    </>
  )
}
