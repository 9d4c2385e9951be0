import type { Booking } from '@nabda/core/contract/bookings'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useLayout } from '../../global/hooks/useLayout'
import { useReducedMotion } from '../../global/hooks/useReducedMotion'
import { makeStyles } from '../../global/theme/makeStyles'
import TitleClass from '../classes/TitleClass'
import Text from '../common/Text'
import DiscNumber from './DiscNumber'

type Props = { booking: Booking }

/** Her bike, which arrives with one beat of a pulse, over the class that it is for. */
export default function HeroConfirmed({ booking }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { height } = useLayout()
  const styles = useStyles()
  const still = useReducedMotion()
  const [scale] = useState(() => new Animated.Value(still ? 1 : 0.7))
  const { bikeNumber: number, class: session } = booking

  useEffect(() => {
    const beat = Animated.spring(scale, { toValue: 1, friction: 4, useNativeDriver: false })
    beat.start()
    return () => beat.stop()
  }, [scale])

  return (
    <View style={styles.hero}>
      <Animated.View style={[styles.wave, styles.outer, { transform: [{ scale }] }]}>
        <View style={styles.wave}>
          <DiscNumber
            look="accent"
            size={height < 700 ? 64 : 112}
            caption={t('bookings.bike')}
            number={number}
            label={t('bookings.yourBike', { number })}
          />
        </View>
      </Animated.View>
      <TitleClass name={format.pick(session, 'type')} align="center" />
      <Text weight="medium" color="accent" align="center">
        {format.zoned(
          format.join(format.day(session.startsAt, 'long'), format.time(session.startsAt)),
        )}
      </Text>
      <Text variant="small" color="quiet" align="center">
        {format.join(
          t('classes.with', { name: format.pick(session.instructor, 'name') }),
          t('common.minutes', { count: session.durationMin }),
        )}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  hero: { alignItems: 'center', gap: 4, paddingBottom: 12, paddingTop: 8 },
  wave: { borderColor: colors.accent, borderRadius: 100, borderWidth: 1, padding: 10 },
  outer: { borderColor: colors.accentTint, borderWidth: 2, marginBottom: 12, padding: 12 },
}))
