import type { Notice } from '@nabda/core/contract/notices'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useLayout } from '../../global/hooks/useLayout'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from '../common/Icon'
import Inline from '../common/Inline'
import Text from '../common/Text'
import Touch from '../common/Touch'
import { iconOf } from './noticeIcons'

type Props = {
  notice: Notice
  now: number
  onPress: () => void
  /** For a card, where every notice is new. */
  compact?: boolean
}

export default function RowNotice({ notice, now, onPress, compact = false }: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const { cramped } = useLayout()
  const isMarked = !notice.read && !compact
  return (
    <Touch onPress={onPress} style={[styles.row, compact && styles.compact]}>
      {!cramped && (
        <View style={!compact && [styles.disc, isMarked && styles.newDisc]}>
          <Icon icon={iconOf(notice.kind)} color={notice.read ? 'ink' : 'accent'} />
        </View>
      )}
      <View style={styles.words}>
        <Text weight={notice.read ? 'medium' : 'bold'}>{notice.title}</Text>
        <Text variant="small" color={notice.read ? 'quiet' : 'ink'}>
          {notice.body}
        </Text>
        <Inline>
          {isMarked && (
            <Text variant="caption" weight="bold" color="accent">
              {t('notices.inbox.new')}
            </Text>
          )}
          <Text variant="caption" color="quiet">
            {format.relativeDayTime(notice.createdAt, now)}
          </Text>
        </Inline>
      </View>
    </Touch>
  )
}

const useStyles = makeStyles(({ colors, margin }) => ({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: margin, paddingVertical: 16 },
  compact: {
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
    paddingHorizontal: 12,
    paddingVertical: 12,
  },
  disc: {
    alignItems: 'center',
    backgroundColor: colors.raised,
    borderRadius: 22,
    height: 44,
    justifyContent: 'center',
    width: 44,
  },
  newDisc: { backgroundColor: colors.accentTint },
  words: { flex: 1, gap: 4 },
}))
