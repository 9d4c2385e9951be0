import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import HeroRider from '../../components/account/HeroRider'
import Screen from '../../components/common/Screen'
import { useReadMeQuery } from '../../redux/session/endpoints'
import { useUser } from '../../redux/session/useUser'
import ButtonInbox from '../notices/ButtonInbox'
import MenuLeaving from './MenuLeaving'
import MenuPreferences from './MenuPreferences'
import MenuRiding from './MenuRiding'
import MenuStudio from './MenuStudio'

export default function Account(): ReactElement {
  const { t } = useTranslation()
  const user = useUser()
  const query = useReadMeQuery()
  return (
    <Screen
      title={t('common.tabs.Account')}
      query={query}
      body="flush"
      hero={<HeroRider user={user} />}
      actions={<ButtonInbox />}>
      <MenuRiding />
      <MenuPreferences />
      <MenuStudio />
      <MenuLeaving />
    </Screen>
  )
}
