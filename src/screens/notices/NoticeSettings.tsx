import { noticeSettings } from '@nabda/core/contract/notices'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Hourglass from 'lucide-react-native/icons/hourglass'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Loaded from '../../components/common/Loaded'
import Row from '../../components/common/Row'
import RowSwitch from '../../components/common/RowSwitch'
import Screen from '../../components/common/Screen'
import SectionTitle from '../../components/common/SectionTitle'
import CardNoticesOff from '../../components/notices/CardNoticesOff'
import { useAppSelector } from '../../redux/hooks'
import {
  useReadNoticeSettingsQuery,
  useUpdateNoticeSettingsMutation,
} from '../../redux/notices/endpoints'
import { useTurnOnNotices } from './useNoticePermission'

const alwaysSent = [
  ['waitlist', Hourglass],
  ['changes', CalendarClock],
  ['money', ReceiptText],
] as const

export default function NoticeSettings(): ReactElement {
  const { t } = useTranslation()
  const query = useReadNoticeSettingsQuery()
  const [update, saving] = useUpdateNoticeSettingsMutation()
  const isAllowed = useAppSelector((state) => state.notices.isAllowed)
  const turnOn = useTurnOnNotices()
  // A switch moves as she taps it, and back if the save fails.
  const isSettling = saving.isLoading || (saving.isSuccess && query.isFetching)
  const tapped = isSettling ? saving.originalArgs?.body : undefined

  return (
    <Screen title={t('notices.settings.title')} query={query} body="flush">
      {isAllowed === false && <CardNoticesOff onTurnOn={turnOn} />}
      <Loaded query={query}>
        {(settings) => (
          <>
            <SectionTitle inset title={t('notices.settings.optional')} />
            {noticeSettings.keyof().options.map((name) => (
              <RowSwitch
                key={name}
                needsNetwork
                label={t(`notices.settings.${name}.label`)}
                detail={t(`notices.settings.${name}.detail`)}
                value={tapped?.[name] ?? settings[name]}
                onChange={(value) => update({ body: { [name]: value } }).unwrap()}
              />
            ))}
            <SectionTitle inset title={t('notices.settings.always')} />
            {alwaysSent.map(([name, icon]) => (
              <Row
                key={name}
                icon={icon}
                title={t(`notices.settings.${name}.label`)}
                detail={t(`notices.settings.${name}.detail`)}
              />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  )
}
