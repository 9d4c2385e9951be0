import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTheme } from '../../global/hooks/useTheme'
import type { ColorName } from '../../global/theme/colors'
import { makeStyles } from '../../global/theme/makeStyles'

type Props = {
  /** From 0 to 1. */
  progress: number
  /** For screen readers. */
  label: string
  color?: ColorName
}

export default function ProgressBar({ progress, label, color = 'ink' }: Props): ReactElement {
  const { colors } = useTheme()
  const styles = useStyles()
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={{ backgroundColor: colors[color], width: `${percent}%` }} />
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    backgroundColor: colors.fill,
    borderRadius: 2,
    flexDirection: 'row',
    height: 4,
    overflow: 'hidden',
  },
}))
