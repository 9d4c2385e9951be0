import type { ClassSummary } from '@nabda/core/contract/classes'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useLayout } from '../../global/hooks/useLayout'
import { makeStyles } from '../../global/theme/makeStyles'
import Text from '../common/Text'
import Touch from '../common/Touch'

type Props = {
  session: ClassSummary
  now: number
  disc: ReactNode
  status: string
  tag?: ReactNode
  /** The one that she came to see. */
  highlighted?: boolean
  onOpen: () => void
  /** Notes and buttons. */
  children?: ReactNode
}

/** A class of hers in any of the Bookings lists. */
export default function CardRide(props: Props): ReactElement {
  const { session, now, disc, status, tag, highlighted, onOpen, children } = props
  const { t } = useTranslation()
  const format = useFormat()
  const { cramped } = useLayout()
  const styles = useStyles()
  return (
    <View
      testID={highlighted ? 'highlighted-ride' : 'ride'}
      style={highlighted && styles.highlighted}>
      <Touch onPress={onOpen} style={[styles.main, !cramped && styles.line]}>
        {disc}
        <View style={styles.words}>
          <Text variant="label">{format.zoned(format.relativeDayTime(session.startsAt, now))}</Text>
          <View style={styles.names}>
            <Text variant="heading">{format.pick(session, 'type')}</Text>
            <Text variant="caption" color="quiet">
              {t('classes.with', { name: format.pick(session.instructor, 'name') })}
            </Text>
          </View>
          <Text variant="caption" color="quiet">
            {status}
          </Text>
          {tag ? <View style={styles.tag}>{tag}</View> : null}
        </View>
      </Touch>
      {children ? <View style={styles.more}>{children}</View> : null}
    </View>
  )
}

const useStyles = makeStyles(({ colors, margin }) => ({
  highlighted: { backgroundColor: colors.accentTint },
  main: { gap: 14, paddingHorizontal: margin, paddingVertical: 14 },
  line: { alignItems: 'center', flexDirection: 'row' },
  words: { flexShrink: 1, gap: 2 },
  names: { alignItems: 'baseline', columnGap: 6, flexDirection: 'row', flexWrap: 'wrap' },
  tag: { marginTop: 4 },
  more: { gap: 12, paddingBottom: 16, paddingHorizontal: margin },
}))
