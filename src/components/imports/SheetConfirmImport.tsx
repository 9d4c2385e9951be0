import type { ImportReport } from '@nabda/core/contract/studio/imports'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import SheetConfirm from '../common/SheetConfirm'
import ListFacts from '../wallet/ListFacts'

const TOTALS = ['created', 'updated', 'unchanged', 'credits', 'memberships', 'skippedRows'] as const

type Props = { visible: boolean; report: ImportReport; onConfirm: () => void; onClose: () => void }

export default function SheetConfirmImport({ report, ...sheet }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { totals, defaultExpiresOn } = report
  const counts = TOTALS.filter((name) => totals[name] > 0).map(
    (name) => [t(`imports.totals.${name}`), format.number(totals[name])] as const,
  )
  const expiry = totals.undatedLots > 0 && format.date(defaultExpiresOn)
  return (
    <SheetConfirm
      {...sheet}
      title={t('imports.confirm.title')}
      message={t('imports.confirm.message')}
      confirmLabel={t('imports.confirm.action')}>
      <ListFacts facts={[...counts, [t('imports.expiry.label'), expiry]]} />
    </SheetConfirm>
  )
}
