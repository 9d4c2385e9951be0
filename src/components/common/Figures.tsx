import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useLayout } from '../../global/hooks/useLayout'
import { makeStyles } from '../../global/theme/makeStyles'
import Column from './Column'
import Text from './Text'

export type Figure = { value: string; label: string }

type Props = { figures: readonly Figure[] }

/** Cards that float over the header's edge. They bring the last strip of the header with them. */
export default function Figures({ figures }: Props): ReactElement {
  const styles = useStyles()
  const { cramped } = useLayout()
  const variant = figures.length > 2 || cramped ? 'heading' : 'headline'
  return (
    <View>
      <View style={styles.edge} />
      <Column style={[styles.cards, !cramped && styles.line]}>
        {figures.map(({ value, label }) => (
          <View accessible key={label} style={[styles.card, cramped ? styles.low : styles.tall]}>
            <Text variant={variant} align="center">
              {value}
            </Text>
            <Text variant="caption" color="quiet" align="center">
              {label}
            </Text>
          </View>
        ))}
      </Column>
    </View>
  )
}

const useStyles = makeStyles(({ colors, margin, radius }) => ({
  edge: {
    backgroundColor: colors.header,
    end: 0,
    height: 40,
    position: 'absolute',
    start: 0,
    top: -1,
  },
  cards: { gap: 8, paddingBottom: 8, paddingHorizontal: margin, paddingTop: 4 },
  line: { flexDirection: 'row' },
  card: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radius.card,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.12)',
    justifyContent: 'center',
    paddingHorizontal: 4,
  },
  tall: { flex: 1, gap: 2, minHeight: 72, paddingVertical: 12 },
  low: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 4 },
}))
