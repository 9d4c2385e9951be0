import type { ImportOptions, ImportReport } from '@nabda/core/contract/studio/imports'
import { studioDateOf } from '@nabda/core/rules/time'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import Choices from '../common/Choices'
import InputDateTime from '../common/InputDateTime'
import Text from '../common/Text'

const DATE_ORDERS = ['dmy', 'mdy'] as const

type Props = {
  report: ImportReport
  options: ImportOptions
  onChange: (changes: ImportOptions) => void
}

/** Asks only what this file leaves open. */
export default function FieldsImportOptions({ report, options, onChange }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const today = studioDateOf(useNow())
  const { ambiguousDate, defaultExpiresOn, totals } = report
  const count = totals.undatedLots
  const question = t('imports.dateOrder.question', { date: ambiguousDate?.text })
  return (
    <>
      {ambiguousDate && (
        <View>
          <Text weight="medium">{question}</Text>
          <Choices
            label={question}
            options={DATE_ORDERS.map((order) => ({
              value: order,
              label: format.date(ambiguousDate[order]),
              detail: t(`imports.dateOrder.${order}`),
            }))}
            value={options.dateOrder}
            onChange={(dateOrder) => onChange({ dateOrder })}
          />
        </View>
      )}
      {count > 0 && (
        <InputDateTime
          mode="date"
          label={t('imports.expiry.label')}
          hint={t('imports.expiry.hint', { count, replace: { count: format.number(count) } })}
          min={today}
          value={options.expiresOn ?? defaultExpiresOn}
          onChange={(expiresOn) => onChange({ expiresOn })}
        />
      )}
    </>
  )
}
