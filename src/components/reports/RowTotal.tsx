import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import Inline from '../common/Inline'
import Text from '../common/Text'

type Props = {
  label: string
  value: string
  detail: string
  /** Rendered under `value`. */
  children?: ReactNode
}

export default function RowTotal({ label, value, detail, children }: Props): ReactElement {
  const styles = useStyles()
  return (
    <View accessible style={styles.row}>
      <Inline spread gap={4}>
        <Text weight="medium">{label}</Text>
        <Text variant="subheading">{value}</Text>
      </Inline>
      <Inline spread gap={4}>
        <Text variant="caption" color="quiet">
          {detail}
        </Text>
        {children}
      </Inline>
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  row: { borderTopColor: colors.hairline, borderTopWidth: 1, gap: 2, paddingVertical: 12 },
}))
