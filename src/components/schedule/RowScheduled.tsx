import type { ScheduledClass } from '@nabda/core/contract/studio/schedule'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useLayout } from '../../global/hooks/useLayout'
import { makeStyles } from '../../global/theme/makeStyles'
import Avatar from '../common/Avatar'
import Text from '../common/Text'
import Touch from '../common/Touch'
import MeterSeats from './MeterSeats'

type Props = { session: ScheduledClass; showRoom: boolean; onPress: () => void }

/** Below this width in points, the avatar would make the time and duration wrap. */
const AVATAR_MIN_WIDTH = 360

export default function RowScheduled({ session, showRoom, onPress }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const { cramped, width, textScale } = useLayout()
  const instructor = format.pick(session.instructor, 'name')
  const showAvatar = width / textScale >= AVATAR_MIN_WIDTH
  const color = session.status === 'scheduled' ? 'ink' : 'quiet'
  return (
    <Touch onPress={onPress} style={[styles.row, !cramped && styles.line]}>
      {showAvatar && <Avatar name={instructor} photoUrl={session.instructor.photoUrl} size={44} />}
      <View style={!cramped && styles.words}>
        <Text variant="label" color={color}>
          {format.join(
            format.time(session.startsAt),
            t('common.minutes', { count: session.durationMin }),
          )}
        </Text>
        <Text variant="heading" color={color}>
          {format.pick(session, 'type')}
        </Text>
        <Text variant="caption" color="quiet">
          {format.join(instructor, showRoom && session.roomName)}
        </Text>
      </View>
      <View style={styles.seats}>
        <MeterSeats session={session} />
      </View>
    </Touch>
  )
}

const useStyles = makeStyles(({ colors, margin }) => ({
  row: {
    borderBottomColor: colors.hairline,
    borderBottomWidth: 1,
    gap: 12,
    paddingHorizontal: margin,
    paddingVertical: 12,
  },
  line: { alignItems: 'center', flexDirection: 'row' },
  words: { flex: 1 },
  seats: { minWidth: 108 },
}))
