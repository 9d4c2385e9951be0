import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@nabda/core/contract/studio/imports'
import Columns3 from 'lucide-react-native/icons/columns-3'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import InfinityIcon from 'lucide-react-native/icons/infinity'
import Mail from 'lucide-react-native/icons/mail'
import Repeat from 'lucide-react-native/icons/repeat'
import { Fragment, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Divider from '../common/Divider'
import Row from '../common/Row'
import Text from '../common/Text'

const TOPICS = [
  ['file', FileSpreadsheet],
  ['columns', Columns3],
  ['memberships', InfinityIcon],
  ['accounts', Mail],
  ['repeat', Repeat],
] as const

export default function GuideImport(): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const limits = { rows: format.number(MAX_IMPORT_ROWS), megabytes: MAX_IMPORT_MEGABYTES }
  return (
    <>
      <View style={styles.introduction}>
        <Text role="heading" variant="headline">
          {t('imports.guide.title')}
        </Text>
        <Text color="quiet">{t('imports.guide.message')}</Text>
      </View>
      {TOPICS.map(([topic, icon]) => (
        <Fragment key={topic}>
          <Divider />
          <Row
            icon={icon}
            title={t(`imports.guide.${topic}.title`)}
            detail={t(`imports.guide.${topic}.detail`, limits)}
          />
        </Fragment>
      ))}
    </>
  )
}

const useStyles = makeStyles(({ margin }) => ({ introduction: { gap: 8, padding: margin } }))
