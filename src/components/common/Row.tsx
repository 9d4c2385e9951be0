import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useLayout } from '../../global/hooks/useLayout'
import { usePress } from '../../global/hooks/usePress'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from './Icon'
import Text from './Text'
import Touch from './Touch'

type Props = {
  title: string
  detail?: string
  /** Quiet text at the end, such as a price or the present choice. */
  value?: string
  icon?: LucideIcon
  leading?: ReactNode
  /** Sits outside the row's own tap area, so it may hold buttons. */
  trailing?: ReactNode
  onPress?: () => unknown
  danger?: boolean
  /** No side margins, for use where the screen or sheet already has them. */
  bare?: boolean
  /** More under the detail, such as tags. */
  children?: ReactNode
}

/** A row of a list or menu. */
export default function Row(props: Props): ReactElement {
  const { title, detail, value, icon, leading, trailing, onPress, danger, bare, children } = props
  const styles = useStyles()
  const { cramped } = useLayout()
  const { press, working } = usePress(onPress)
  const color = danger ? 'danger' : 'ink'
  const shownValue = value ? (
    <Text variant="small" color="quiet" style={!cramped && styles.value}>
      {value}
    </Text>
  ) : null
  const mainStyle = [
    styles.main,
    !cramped && styles.grow,
    !bare && styles.inset,
    Boolean(trailing) && !cramped && styles.beforeTrailing,
  ]
  const content = (
    <>
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <View style={styles.words}>
        <Text weight="medium" color={color}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        ) : null}
        {cramped && shownValue}
        {children}
      </View>
      {!cramped && shownValue}
      {onPress && !trailing && !danger && (
        <Icon directional icon={ChevronRight} size={18} color="outline" />
      )}
    </>
  )
  return (
    <View style={!cramped && styles.line}>
      {onPress ? (
        <Touch aria-busy={working} onPress={press} style={[mainStyle, working && styles.working]}>
          {content}
        </Touch>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailing ? (
        <View
          style={[
            styles.trailing,
            cramped && styles.below,
            !bare && (cramped ? styles.inset : styles.end),
          ]}>
          {trailing}
        </View>
      ) : null}
    </View>
  )
}

const useStyles = makeStyles(({ margin }) => ({
  line: { alignItems: 'center', flexDirection: 'row' },
  main: { alignItems: 'center', flexDirection: 'row', gap: 12, minHeight: 56, paddingVertical: 12 },
  grow: { flex: 1 },
  inset: { paddingEnd: margin, paddingStart: margin },
  beforeTrailing: { paddingEnd: 12 },
  words: { flex: 1, gap: 2 },
  value: { maxWidth: '45%' },
  trailing: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  end: { paddingEnd: margin },
  below: { flexWrap: 'wrap', paddingBottom: 12 },
  working: { opacity: 0.5 },
}))
