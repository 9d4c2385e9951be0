import type { ImportProblem } from '@nabda/core/contract/studio/importProblems'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { makeStyles } from '../../global/theme/makeStyles'
import Inline from '../common/Inline'
import Tag from '../common/Tag'
import Text from '../common/Text'

type Props = { problem: ImportProblem }

export default function RowImportProblem({ problem }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const { row, code, skipped, message } = problem
  const value = code === 'credits_expired' ? format.date(problem.value) : problem.value
  return (
    <View accessible style={styles.row}>
      <Inline spread>
        <Text weight="medium">{t('imports.row', { row })}</Text>
        <Tag
          tone={skipped ? 'danger' : 'warning'}
          label={t(skipped ? 'imports.skipped' : 'imports.warning')}
        />
      </Inline>
      <Text variant="small" color="quiet">
        {t(`imports.problems.${code}`, { value, defaultValue: message })}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ margin }) => ({
  row: { gap: 4, paddingHorizontal: margin, paddingVertical: 12 },
}))
