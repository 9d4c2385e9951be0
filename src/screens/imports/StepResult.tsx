import type { ImportReport } from '@nabda/core/contract/studio/imports'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import FileUp from 'lucide-react-native/icons/file-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import ButtonIcon from '../../components/common/ButtonIcon'
import Note from '../../components/common/Note'
import Screen from '../../components/common/Screen'
import ListReport from '../../components/imports/ListReport'
import { useAnnouncement } from '../../global/hooks/useAnnouncement'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import type { RiderImport } from './useRiderImport'

type Props = { riderImport: RiderImport; report: ImportReport }

export default function StepResult({ riderImport, report }: Props): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { fileName, pickFile } = riderImport
  useAnnouncement(t('imports.result.title'))
  return (
    <Screen
      wide
      title={t('imports.title')}
      subtitle={fileName}
      actions={<ButtonIcon icon={FileUp} label={t('imports.chooseAnother')} onPress={pickFile} />}
      body="fixed"
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <ListReport report={report}>
        <Note
          tone="success"
          icon={CircleCheck}
          title={t('imports.result.title')}
          text={t('imports.result.message')}
        />
        {report.totals.skippedRows > 0 && (
          <Note tone="warning" text={t('imports.result.skipped')} />
        )}
      </ListReport>
    </Screen>
  )
}
