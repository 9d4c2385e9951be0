import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'

type Props = ViewProps & { wide?: boolean }

/** The full width of a phone, and a readable width in the middle of a tablet. */
export default function Column({ wide, style, ...rest }: Props): ReactElement {
  const styles = useStyles()
  return <View {...rest} style={[styles.column, !wide && styles.readable, style]} />
}

const useStyles = makeStyles(({ readableWidth }) => ({
  column: { alignSelf: 'center', width: '100%' },
  readable: { maxWidth: readableWidth },
}))
