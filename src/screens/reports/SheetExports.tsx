import type { DateRange } from '@nabda/core/contract/classes'
import { type ExportKind, exportKind } from '@nabda/core/contract/studio/reports'
import { formatExportFileName } from '@nabda/core/format/exportFileName'
import type { StudioDate } from '@nabda/core/rules/time'
import { Fragment, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/common/Button'
import Divider from '../../components/common/Divider'
import Note from '../../components/common/Note'
import Row from '../../components/common/Row'
import Sheet from '../../components/common/Sheet'
import Text from '../../components/common/Text'
import { formatPeriod } from '../../components/reports/formatting'
import { useFormat } from '../../global/hooks/useFormat'
import { useOnline } from '../../global/hooks/useOnline'
import { useToast } from '../../global/hooks/useToast'
import { useExportCsvMutation } from '../../redux/reports/endpoints'

type Props = { visible: boolean; period: DateRange; today: StudioDate; onClose: () => void }

export default function SheetExports({ visible, period, today, onClose }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const toast = useToast()
  const isOnline = useOnline()
  const [exportCsv] = useExportCsvMutation()

  async function saveExport(kind: ExportKind): Promise<void> {
    const fileName = formatExportFileName(kind, period, today)
    const isSaved = await exportCsv({ query: { kind, ...period }, fileName }).unwrap()
    if (isSaved) toast.show(t('reports.exports.saved'))
  }

  return (
    <Sheet visible={visible} title={t('reports.exports.title')} onClose={onClose}>
      <View>
        {exportKind.options.map((kind, index) => (
          <Fragment key={kind}>
            {index > 0 && <Divider />}
            <Row
              bare
              title={t(`reports.exports.${kind}.title`)}
              detail={t(`reports.exports.${kind}.detail`)}
              trailing={
                <Button
                  small
                  needsNetwork
                  variant="outlined"
                  label={t('common.save')}
                  spokenLabel={t('reports.exports.save', {
                    name: t(`reports.exports.${kind}.title`),
                  })}
                  onPress={() => saveExport(kind)}
                />
              }>
              <Text variant="caption" color="quiet">
                {kind === 'riders' ? t('reports.credits.asOfToday') : formatPeriod(period, format)}
              </Text>
            </Row>
          </Fragment>
        ))}
      </View>
      {isOnline ? (
        <Note text={t('reports.exports.privacy')} />
      ) : (
        <Note tone="warning" text={t('common.errors.offline')} />
      )}
    </Sheet>
  )
}
