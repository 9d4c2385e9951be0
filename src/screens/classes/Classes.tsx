import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import PillCredits from '../../components/classes/PillCredits'
import Screen from '../../components/common/Screen'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useTimetable } from '../../redux/classes/useTimetable'
import { useReadWalletQuery } from '../../redux/wallet/endpoints'
import ButtonInbox from '../notices/ButtonInbox'
import PaneTimetable from './PaneTimetable'
import { useResumeBooking } from './useResumeBooking'

export default function Classes(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const timetable = useTimetable()
  const wallet = useReadWalletQuery().data
  useResumeBooking()
  return (
    <Screen
      title={t('classes.title')}
      query={timetable.query}
      body="fixed"
      leading={<ButtonInbox />}
      actions={
        wallet && <PillCredits wallet={wallet} onPress={() => navigation.navigate('Wallet')} />
      }>
      <PaneTimetable {...timetable} />
    </Screen>
  )
}
