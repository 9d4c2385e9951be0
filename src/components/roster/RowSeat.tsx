import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useLayout } from '../../global/hooks/useLayout'
import { makeStyles } from '../../global/theme/makeStyles'
import { fontsByLanguage } from '../../global/theme/typography'
import Inline from '../common/Inline'
import Text from '../common/Text'
import Touch from '../common/Touch'

type Props = {
  /** Her bike, or her place in the queue. */
  number: number
  spokenNumber: string
  /** She does not hold that bike. */
  faint?: boolean
  name: string
  onPress?: () => void
  actions?: ReactNode
  children?: ReactNode
}

/** Below this, a name has no room beside two buttons. */
const ONE_LINE_WIDTH = 350

export default function RowSeat(props: Props): ReactElement {
  const { number, spokenNumber, faint, name, onPress, actions, children } = props
  const styles = useStyles()
  const { width, wide, textScale } = useLayout()
  const stacked = (wide ? width / 2 : width) / textScale < ONE_LINE_WIDTH
  const mainStyle = [styles.main, !stacked && styles.grow]
  const content = (
    <>
      <View
        accessible
        role="img"
        aria-label={spokenNumber}
        style={[styles.ring, faint && styles.faint]}>
        <Text fixed color={faint ? 'quiet' : 'ink'} align="center" style={styles.number}>
          {number}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="subheading">{name}</Text>
        <Inline gap={4}>{children}</Inline>
      </View>
    </>
  )
  return (
    <View style={!stacked && styles.line}>
      {onPress ? (
        <Touch onPress={onPress} style={mainStyle}>
          {content}
        </Touch>
      ) : (
        <View accessible style={mainStyle}>
          {content}
        </View>
      )}
      {actions ? (
        <Inline gap={4} style={[styles.actions, stacked && styles.below]}>
          {actions}
        </Inline>
      ) : null}
    </View>
  )
}

const useStyles = makeStyles(({ colors, margin }) => ({
  line: { alignItems: 'center', flexDirection: 'row' },
  main: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingEnd: 4,
    paddingStart: margin,
    paddingVertical: 12,
  },
  grow: { flex: 1 },
  ring: {
    borderColor: colors.ink,
    borderRadius: 20,
    borderWidth: 2,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
  faint: { backgroundColor: colors.fill, borderColor: colors.fill },
  number: { fontFamily: fontsByLanguage.en.title, fontSize: 15, lineHeight: 20 },
  words: { flex: 1, gap: 2 },
  actions: { justifyContent: 'flex-end', paddingEnd: margin },
  below: { paddingBottom: 12 },
}))
