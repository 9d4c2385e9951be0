import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'

const PARAGRAPH_OPACITIES = [1, 0.75, 0.5, 0.25]

/** The skeleton of a document such as the waiver. */
export default function StateLoadingText(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.document}>
      {PARAGRAPH_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.paragraph, { opacity }]}>
          <View style={styles.line} />
          <View style={styles.line} />
          <View style={[styles.line, styles.lastLine]} />
        </View>
      ))}
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius }) => ({
  document: { gap: 28, paddingTop: 8 },
  paragraph: { gap: 12 },
  line: { backgroundColor: colors.fill, borderRadius: radius.tag, height: 12 },
  lastLine: { width: '55%' },
}))
