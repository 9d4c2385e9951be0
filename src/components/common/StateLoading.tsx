import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'

const FADE = [1, 0.75, 0.5, 0.25]

/** The outline of rows to come. */
export default function StateLoading(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {FADE.map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.circle} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.short]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </View>
  )
}

const useStyles = makeStyles(({ colors, margin, radius }) => ({
  rows: { flexShrink: 1, gap: 28, overflow: 'hidden', padding: margin },
  row: { alignItems: 'center', flexDirection: 'row', gap: 16 },
  circle: { backgroundColor: colors.fill, borderRadius: 26, height: 52, width: 52 },
  lines: { flex: 1, gap: 12 },
  line: { backgroundColor: colors.fill, borderRadius: radius.tag, height: 12, width: '80%' },
  short: { width: '45%' },
}))
