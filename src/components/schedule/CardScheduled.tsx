import type { ScheduledClass } from '@nabda/core/contract/studio/schedule'
import type { ReactElement } from 'react'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Text from '../common/Text'
import Touch from '../common/Touch'
import MeterSeats from './MeterSeats'

type Props = { session: ScheduledClass; showRoom: boolean; onPress: () => void }

export default function CardScheduled({ session, showRoom, onPress }: Props): ReactElement {
  const format = useFormat()
  const styles = useStyles()
  return (
    <Touch onPress={onPress} style={[styles.card, session.status === 'scheduled' && styles.coming]}>
      <Text variant="caption" weight="medium">
        {format.join(format.time(session.startsAt), showRoom && session.roomName)}
      </Text>
      <Text variant="small" weight="bold">
        {format.pick(session, 'type')}
      </Text>
      <MeterSeats session={session}>
        <Text variant="caption" color="quiet">
          {format.pick(session.instructor, 'name')}
        </Text>
      </MeterSeats>
    </Touch>
  )
}

const useStyles = makeStyles(({ colors, radius }) => ({
  card: {
    borderColor: colors.hairline,
    borderRadius: radius.card,
    borderWidth: 1,
    minHeight: 84,
    padding: 8,
  },
  coming: { backgroundColor: colors.raised },
}))
