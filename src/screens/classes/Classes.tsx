import Bell from 'lucide-react-native/icons/bell'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import PillCredits from '../../components/classes/PillCredits'
import ButtonIcon from '../../components/common/ButtonIcon'
import Screen from '../../components/common/Screen'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useTimetable } from '../../redux/classes/useTimetable'
import { useReadWalletQuery } from '../../redux/wallet/endpoints'
import { useNoticesBadge } from '../notices/useNoticesBadge'
import PaneTimetable from './PaneTimetable'
import { useResumeBooking } from './useResumeBooking'

export default function Classes(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const timetable = useTimetable()
  const wallet = useReadWalletQuery().data
  const unread = useNoticesBadge()
  const inbox = t('notices.inbox.title')
  useResumeBooking()
  return (
    <Screen
      title={t('classes.title')}
      query={timetable.query}
      body="fixed"
      leading={
        <ButtonIcon
          icon={Bell}
          badge={unread}
          label={unread > 0 ? t('common.withNew', { label: inbox, number: unread }) : inbox}
          onPress={() => navigation.navigate('Inbox')}
        />
      }
      actions={
        wallet && <PillCredits wallet={wallet} onPress={() => navigation.navigate('Wallet')} />
      }>
      <PaneTimetable {...timetable} />
    </Screen>
  )
}
