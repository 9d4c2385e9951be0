import type { ImportProgress } from '@nabda/core/contract/studio/imports'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import ProgressBar from '../common/ProgressBar'
import StateEmpty from '../common/StateEmpty'
import Text from '../common/Text'

type Props = {
  /** Null while the file is being uploaded and parsed. */
  progress: ImportProgress | null
}

export default function StateImporting({ progress }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const title = t('imports.progress.title')
  return (
    <StateEmpty icon={Users} title={title} message={t('imports.progress.message')}>
      <View style={styles.meter}>
        <ProgressBar
          label={title}
          progress={progress ? progress.processedCount / progress.totalCount : 0}
        />
        <Text variant="label" align="center">
          {progress
            ? t('imports.progress.count', {
                processed: format.number(progress.processedCount),
                total: format.number(progress.totalCount),
              })
            : t('imports.progress.reading')}
        </Text>
      </View>
    </StateEmpty>
  )
}

const styles = StyleSheet.create({ meter: { alignSelf: 'stretch', gap: 12, marginTop: 16 } })
