import type { Friend } from '@nabda/core/contract/friends'
import Bike from 'lucide-react-native/icons/bike'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import Inline from '../common/Inline'
import Tag from '../common/Tag'
import RowRiderName from './RowRiderName'

type Props = { friend: Friend; onPress: () => void }

export default function RowFriend({ friend, onPress }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const next = friend.upcoming[0]?.class
  const detail = next
    ? format.join(
        format.pick(next, 'type'),
        format.zoned(format.relativeDayTime(next.startsAt, now)),
      )
    : t(friend.sharesBookings ? 'friends.nothingBooked' : 'friends.private')
  return (
    <RowRiderName isFriend rider={friend} detail={detail} onPress={onPress}>
      {next && (
        <Inline style={styles.count}>
          <Tag
            tone="accent"
            icon={Bike}
            label={t('friends.upcoming', { count: friend.upcoming.length })}
          />
        </Inline>
      )}
    </RowRiderName>
  )
}

const styles = StyleSheet.create({ count: { marginTop: 4 } })
