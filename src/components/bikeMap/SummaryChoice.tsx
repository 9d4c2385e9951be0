import type { BikeMap, MapBike } from '@nabda/core/contract/classes'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useAnnouncement } from '../../global/hooks/useAnnouncement'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Inline from '../common/Inline'
import Text from '../common/Text'
import { useBikeLocation } from './useBikeLocation'
import type { Terms } from './useTerms'

type Props = {
  map: BikeMap
  bike: MapBike | undefined
  terms: Terms
  /** Beside the bike's number. */
  children?: ReactNode
}

/** The bike that she is about to take: where it stands, what it costs and on what terms. */
export default function SummaryChoice({ map, bike, terms, children }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const describeLocation = useBikeLocation(map)
  const title = bike ? t('common.bike', { number: bike.number }) : t('classes.map.pick')
  // Screen reader focus stays in the room, and a suggested bike is selected without any input.
  useAnnouncement(bike && format.join(title, terms.price, terms.text))

  return (
    <View>
      <Inline spread gap={0} style={styles.heading}>
        <Inline gap={0}>
          <Text variant={bike ? 'headline' : 'heading'}>{title}</Text>
          {children}
        </Inline>
        <Text variant="small">{terms.price}</Text>
      </Inline>
      <Text variant="small" color="quiet" style={styles.terms}>
        {bike ? `${describeLocation(bike)}. ` : null}
        <Text variant="small" color={terms.tone ?? 'quiet'}>
          {terms.text}
        </Text>
      </Text>
    </View>
  )
}

// It keeps one height with and without a bike, so that the room holds still under her finger.
const useStyles = makeStyles(({ target, type }) => ({
  heading: { alignContent: 'center', minHeight: target },
  terms: { minHeight: 2 * type('small').lineHeight },
}))
