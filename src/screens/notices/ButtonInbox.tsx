import Bell from 'lucide-react-native/icons/bell'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import ButtonIcon from '../../components/common/ButtonIcon'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useNoticesBadge } from './useNoticesBadge'

export default function ButtonInbox(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const unreadCount = useNoticesBadge()
  const label = t('notices.inbox.title')
  return (
    <ButtonIcon
      icon={Bell}
      badge={unreadCount}
      label={unreadCount > 0 ? t('common.withNew', { label, number: unreadCount }) : label}
      onPress={() => navigation.navigate('Inbox')}
    />
  )
}
