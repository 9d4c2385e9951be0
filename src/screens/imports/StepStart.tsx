import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import Screen from '../../components/common/Screen'
import GuideImport from '../../components/imports/GuideImport'
import StateImporting from '../../components/imports/StateImporting'
import { useReadImportProgressQuery } from '../../redux/imports/endpoints'

const POLLING_INTERVAL_MS = 2000

type Props = { onPickFile: () => Promise<void> }

/** Also shows an import that is running from another device, the command line or an earlier visit. */
export default function StepStart({ onPickFile }: Props): ReactElement {
  const { t } = useTranslation()
  const { data, isError } = useReadImportProgressQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
  })
  const progress = isError ? null : data?.progress
  return (
    <Screen
      title={t('imports.title')}
      body="flush"
      footer={<Button needsNetwork label={t('imports.chooseFile')} onPress={onPickFile} />}>
      {progress ? <StateImporting progress={progress} /> : <GuideImport />}
    </Screen>
  )
}
