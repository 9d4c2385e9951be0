import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import Screen from '../../components/common/Screen'
import StateLoading from '../../components/common/StateLoading'
import StateFileError from '../../components/imports/StateFileError'
import type { RiderImport } from './useRiderImport'

type Props = { riderImport: RiderImport }

/** The first preview of a file is loading, or has failed. */
export default function StepReading({ riderImport }: Props): ReactElement {
  const { t } = useTranslation()
  const { fileName, previewError, pickFile, retryPreview } = riderImport
  if (!previewError) {
    return (
      <Screen title={t('imports.title')} subtitle={fileName} body="flush">
        <StateLoading />
      </Screen>
    )
  }
  return (
    <Screen
      title={t('imports.title')}
      subtitle={fileName}
      body="flush"
      footer={<Button needsNetwork label={t('imports.chooseAnother')} onPress={pickFile} />}>
      <StateFileError error={previewError} onRetry={retryPreview} />
    </Screen>
  )
}
