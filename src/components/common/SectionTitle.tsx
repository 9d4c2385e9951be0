import type { ReactElement, ReactNode } from 'react'
import { makeStyles } from '../../global/theme/makeStyles'
import Inline from './Inline'
import Text from './Text'

type Props = {
  title: string
  /** Brings its own margins, for use among rows that run from edge to edge. */
  inset?: boolean
  action?: ReactNode
}

export default function SectionTitle({ title, inset, action }: Props): ReactElement {
  const styles = useStyles()
  return (
    <Inline spread style={inset ? styles.inset : styles.plain}>
      <Text role="heading" variant="overline" color="quiet">
        {title}
      </Text>
      {action}
    </Inline>
  )
}

const useStyles = makeStyles(({ margin }) => ({
  plain: { paddingTop: 8 },
  inset: { paddingBottom: 8, paddingHorizontal: margin, paddingTop: 24 },
}))
