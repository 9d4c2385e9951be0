import type { ImportReport } from '@nabda/core/contract/studio/imports'
import FileUp from 'lucide-react-native/icons/file-up'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import ButtonIcon from '../../components/common/ButtonIcon'
import Note from '../../components/common/Note'
import Screen from '../../components/common/Screen'
import FieldsImportOptions from '../../components/imports/FieldsImportOptions'
import ListReport from '../../components/imports/ListReport'
import SheetConfirmImport from '../../components/imports/SheetConfirmImport'
import { useErrorText } from '../../global/hooks/useErrorText'
import { useFormat } from '../../global/hooks/useFormat'
import type { RiderImport } from './useRiderImport'

type Props = { riderImport: RiderImport; report: ImportReport }

export default function StepPreview({ riderImport, report }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const errorText = useErrorText()
  const [isConfirming, setConfirming] = useState(false)
  const { options, previewError, commitError, isPreviewing, pickFile } = riderImport
  const count = report.totals.created + report.totals.updated
  const needsDateOrder = report.ambiguousDate !== null && !options.dateOrder
  const addsNothing = count === 0 && !needsDateOrder && !isPreviewing && !previewError

  function renderFooter(): ReactElement {
    if (previewError) return <Button label={t('common.retry')} onPress={riderImport.retryPreview} />
    if (addsNothing) {
      return <Button needsNetwork label={t('imports.chooseAnother')} onPress={pickFile} />
    }
    const label = t('imports.importRiders', { count, replace: { count: format.number(count) } })
    return (
      <Button
        needsNetwork
        label={needsDateOrder ? t('imports.dateOrder.required') : label}
        busy={isPreviewing}
        disabled={needsDateOrder}
        onPress={() => setConfirming(true)}
      />
    )
  }

  function renderStatus(): ReactElement {
    if (previewError) return <Note tone="danger" text={errorText(previewError)} />
    if (commitError) {
      return <Note tone="danger" title={errorText(commitError)} text={t('imports.interrupted')} />
    }
    return <Note text={t(addsNothing ? 'imports.addsNothing' : 'imports.previewOnly')} />
  }

  return (
    <Screen
      wide
      title={t('imports.title')}
      subtitle={riderImport.fileName}
      actions={<ButtonIcon icon={FileUp} label={t('imports.replaceFile')} onPress={pickFile} />}
      body="fixed"
      footer={renderFooter()}>
      <ListReport report={report}>
        {renderStatus()}
        <FieldsImportOptions
          report={report}
          options={options}
          onChange={riderImport.changeOptions}
        />
      </ListReport>
      <SheetConfirmImport
        visible={isConfirming}
        report={report}
        onConfirm={riderImport.commit}
        onClose={() => setConfirming(false)}
      />
    </Screen>
  )
}
