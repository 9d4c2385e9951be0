import type { ImportProgress } from '@nabda/core/contract/studio/imports'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '../../components/common/Screen'
import StateImporting from '../../components/imports/StateImporting'
import { useReadImportProgressQuery } from '../../redux/imports/endpoints'

const POLLING_INTERVAL_MS = 500

type Props = { fileName: string }

export default function StepProgress({ fileName }: Props): ReactElement {
  const { t } = useTranslation()
  const { data } = useReadImportProgressQuery(undefined, { pollingInterval: POLLING_INTERVAL_MS })
  // The server reports null between the last batch and its reply, when the bar must not reset.
  const [progress, setProgress] = useState<ImportProgress | null>(null)
  if (data?.progress && data.progress !== progress) setProgress(data.progress)
  return (
    <Screen title={t('imports.title')} subtitle={fileName} body="flush">
      <StateImporting progress={progress} />
    </Screen>
  )
}
