import Bell from 'lucide-react-native/icons/bell'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import HeroRider from '../../components/account/HeroRider'
import ButtonIcon from '../../components/common/ButtonIcon'
import Screen from '../../components/common/Screen'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useReadMeQuery } from '../../redux/session/endpoints'
import { useUser } from '../../redux/session/useUser'
import { useNoticesBadge } from '../notices/useNoticesBadge'
import MenuLeaving from './MenuLeaving'
import MenuPreferences from './MenuPreferences'
import MenuRiding from './MenuRiding'
import MenuStudio from './MenuStudio'

export default function Account(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const user = useUser()
  const query = useReadMeQuery()
  const unread = useNoticesBadge()
  const label = t('notices.inbox.title')
  return (
    <Screen
      title={t('common.tabs.Account')}
      query={query}
      body="flush"
      hero={<HeroRider user={user} />}
      actions={
        <ButtonIcon
          icon={Bell}
          badge={unread}
          label={unread ? t('common.withNew', { label, number: unread }) : label}
          onPress={() => navigation.navigate('Inbox')}
        />
      }>
      <MenuRiding />
      <MenuPreferences />
      <MenuStudio />
      <MenuLeaving />
    </Screen>
  )
}
