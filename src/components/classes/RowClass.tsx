import type { TimetableClass } from '@nabda/core/contract/classes'
import Music from 'lucide-react-native/icons/music'
import UsersRound from 'lucide-react-native/icons/users-round'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useLayout } from '../../global/hooks/useLayout'
import { makeStyles } from '../../global/theme/makeStyles'
import Avatar from '../common/Avatar'
import Icon from '../common/Icon'
import Tag from '../common/Tag'
import Text from '../common/Text'
import Touch from '../common/Touch'

type Props = { session: TimetableClass; action: ReactNode; onOpen: () => void }

export default function RowClass({ session, action, onOpen }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const { cramped, width } = useLayout()
  const { durationMin, friends, instructor, playlistTitle, startsAt } = session
  const name = format.pick(instructor, 'name')
  return (
    <View style={!cramped && styles.line}>
      <Touch onPress={onOpen} style={[styles.main, !cramped && styles.grow]}>
        {!cramped && (
          <Avatar name={name} photoUrl={instructor.photoUrl} size={width < 360 ? 40 : 52} />
        )}
        <View style={styles.words}>
          <Text variant="label">
            {format.join(format.time(startsAt), t('common.minutes', { count: durationMin }))}
          </Text>
          <Text variant="heading">{format.pick(session, 'type')}</Text>
          <Text variant="caption" color="quiet">
            {t('classes.with', { name })}
          </Text>
          {playlistTitle ? (
            <View style={styles.music}>
              <Icon icon={Music} size={13} color="quiet" />
              <Text variant="caption" color="quiet" numberOfLines={2} style={styles.grow}>
                {format.join(playlistTitle)}
              </Text>
            </View>
          ) : null}
          {friends.length > 0 && (
            <View style={styles.friends}>
              <Tag
                tone="accent"
                icon={UsersRound}
                label={t('classes.friends', { count: friends.length })}
              />
            </View>
          )}
        </View>
      </Touch>
      <View style={cramped ? styles.below : styles.beside}>{action}</View>
    </View>
  )
}

const useStyles = makeStyles(({ language, margin }) => ({
  line: { alignItems: 'center', flexDirection: 'row' },
  main: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 14,
    paddingEnd: 8,
    paddingStart: margin,
    paddingVertical: 14,
  },
  grow: { flex: 1 },
  words: { flex: 1, gap: language === 'ar' ? 0 : 2 },
  music: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  friends: { marginTop: 4 },
  beside: { gap: 6, marginEnd: margin, maxWidth: '36%', minWidth: 84, paddingVertical: 12 },
  below: { gap: 4, paddingBottom: 16, paddingHorizontal: margin },
}))
