import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useAnnouncement } from '../../global/hooks/useAnnouncement'
import { makeStyles } from '../../global/theme/makeStyles'
import Text from './Text'

export type Labelled = { label: string; hint?: string; error?: string }

type Props = Partial<Labelled> & { underlined?: boolean; focused?: boolean; children: ReactNode }

/** A control with its label above, and its error or hint below. */
export default function InputFrame({
  label,
  hint,
  error,
  underlined,
  focused,
  children,
}: Props): ReactElement {
  const styles = useStyles()
  useAnnouncement(error)
  return (
    <View style={styles.frame}>
      <View>
        {label ? (
          <Text variant="caption" weight="medium" style={!underlined && styles.spaced}>
            {label}
          </Text>
        ) : null}
        <View
          style={
            underlined && [styles.line, focused && styles.focused, Boolean(error) && styles.wrong]
          }>
          {children}
        </View>
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { gap: 4 },
  spaced: { marginBottom: 8 },
  line: { borderBottomColor: colors.outline, borderBottomWidth: 1, paddingBottom: 1 },
  focused: { borderBottomColor: colors.ink, borderBottomWidth: 2, paddingBottom: 0 },
  wrong: { borderBottomColor: colors.danger },
}))
