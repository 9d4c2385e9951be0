import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { type ReactElement, useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { ToastMessage } from '../../global/hooks/useToast'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from './Icon'
import Text from './Text'

type Props = { message: ToastMessage; onDone: () => void }

const SHORTEST_MS = 4000
const MS_PER_CHARACTER = 80

/** It lies over the header, where no keyboard hides it, and lets taps through. */
export default function Toast({ message, onDone }: Props): ReactElement {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const problem = message.kind === 'problem'

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text)
    const timer = setTimeout(onDone, Math.max(SHORTEST_MS, message.text.length * MS_PER_CHARACTER))
    return () => clearTimeout(timer)
  }, [message, onDone])

  return (
    <View style={[styles.place, { top: top + 4 }]}>
      <View role="status" style={styles.toast}>
        <Icon icon={problem ? CircleAlert : CircleCheck} color={problem ? 'danger' : 'success'} />
        <Text variant="label" style={styles.text}>
          {message.text}
        </Text>
      </View>
    </View>
  )
}

const useStyles = makeStyles(({ colors, dark, radius }) => ({
  place: { alignItems: 'center', end: 12, pointerEvents: 'none', position: 'absolute', start: 12 },
  toast: {
    alignItems: 'center',
    backgroundColor: dark ? colors.fill : colors.card,
    borderRadius: radius.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.28)',
    flexDirection: 'row',
    gap: 12,
    maxWidth: 480,
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 12,
    width: '100%',
  },
  text: { flex: 1 },
}))
