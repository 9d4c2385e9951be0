import type { ImportReport } from '@nabda/core/contract/studio/imports'
import Check from 'lucide-react-native/icons/check'
import Minus from 'lucide-react-native/icons/minus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Row from '../common/Row'

type Props = { column: ImportReport['columns'][number] }

export default function RowImportColumn({ column: { header, field } }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <Row
      icon={field ? Check : Minus}
      title={header}
      detail={t(`imports.fields.${field ?? 'unused'}`)}
    />
  )
}
