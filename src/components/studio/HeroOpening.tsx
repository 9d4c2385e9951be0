import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import ProgressBar from '../common/ProgressBar'
import Text from '../common/Text'
import type { OpeningStep } from './opening'

type Props = { steps: OpeningStep[] }

export default function HeroOpening({ steps }: Props): ReactElement {
  const { t } = useTranslation()
  const done = steps.filter((step) => step.done).length
  const progress = t('studio.opening.progress', { done, total: steps.length })
  return (
    <View style={styles.hero}>
      <Text role="heading" variant="headline">
        {t('studio.opening.title')}
      </Text>
      <Text variant="small" color="quiet">
        {t('studio.opening.message')}
      </Text>
      <ProgressBar progress={done / steps.length} label={progress} />
      <Text variant="caption" color="quiet">
        {progress}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({ hero: { gap: 8, paddingTop: 8 } })
