import type { ClassSummary } from '@nabda/core/contract/classes'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useLayout } from '../../global/hooks/useLayout'
import { useNow } from '../../global/hooks/useNow'
import { makeStyles } from '../../global/theme/makeStyles'
import Button from '../common/Button'
import ButtonIcon from '../common/ButtonIcon'
import Inline from '../common/Inline'
import Tag from '../common/Tag'
import Text from '../common/Text'
import Touch from '../common/Touch'

type Props = {
  session: ClassSummary
  /** What her friend has to do with it. */
  reason: string
  myBikeNumber: number | null
  onOpenClass: () => void
  onOpenMap: () => void
  onDismiss?: () => unknown
}

/** A class that a friend is riding, or has invited her to. */
export default function RowJoinClass(props: Props): ReactElement {
  const { session, reason, myBikeNumber, onOpenClass, onOpenMap, onDismiss } = props
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const { cramped } = useLayout()
  const when = format.zoned(format.relativeDayTime(session.startsAt, useNow()))
  const type = format.pick(session, 'type')
  const action = myBikeNumber
    ? t('common.bike', { number: myBikeNumber })
    : t('classes.action.book')
  return (
    <View style={!cramped && styles.line}>
      <Touch onPress={onOpenClass} style={[styles.words, !cramped && styles.grow]}>
        <Text variant="label">{when}</Text>
        <Text variant="heading">{type}</Text>
        <Text variant="caption" color="quiet">
          {t('classes.with', { name: format.pick(session.instructor, 'name') })}
        </Text>
        <Inline style={styles.reason}>
          <Tag tone="accent" label={reason} />
        </Inline>
      </Touch>
      <Inline
        gap={4}
        style={cramped ? styles.below : onDismiss ? styles.besideIcon : styles.beside}>
        <Button
          small
          needsNetwork={!myBikeNumber}
          variant={myBikeNumber ? 'accent' : 'solid'}
          label={action}
          spokenLabel={format.list([action, type, when])}
          onPress={onOpenMap}
        />
        {onDismiss && (
          <ButtonIcon
            needsNetwork
            icon={X}
            color="quiet"
            label={format.list([t('friends.invites.dismiss'), type, when])}
            onPress={onDismiss}
          />
        )}
      </Inline>
    </View>
  )
}

const useStyles = makeStyles(({ margin }) => ({
  line: { alignItems: 'center', flexDirection: 'row' },
  words: { gap: 2, paddingEnd: 12, paddingStart: margin, paddingVertical: 12 },
  grow: { flex: 1 },
  reason: { marginTop: 4 },
  beside: { paddingEnd: margin },
  besideIcon: { paddingEnd: 8 },
  below: { paddingBottom: 12, paddingHorizontal: margin },
}))
