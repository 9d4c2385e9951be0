import { useIsFocused } from '@react-navigation/native'
import Bell from 'lucide-react-native/icons/bell'
import Settings from 'lucide-react-native/icons/settings'
import { type ReactElement, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import ButtonIcon from '../../components/common/ButtonIcon'
import List from '../../components/common/List'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import RowNotice from '../../components/notices/RowNotice'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import type { ScreenProps } from '../../global/routes'
import {
  FIRST_PAGE,
  useInboxInfiniteQuery,
  useLatestNoticesQuery,
  useMarkNoticesReadMutation,
} from '../../redux/notices/endpoints'
import { useOpenNotice } from './useOpenNotice'

export default function Inbox({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const open = useOpenNotice()
  // The first page is kept on the phone, and stands in until the paged list has loaded.
  const latest = useLatestNoticesQuery(FIRST_PAGE, { refetchOnMountOrArgChange: false })
  const paged = useInboxInfiniteQuery(FIRST_PAGE)
  const query = paged.data ? paged : latest
  const notices =
    paged.data?.pages.flatMap((page) => page.notifications) ?? latest.data?.notifications

  // Runs on blur, so that unread rows stay highlighted while the screen is focused. `upToId`
  // excludes notices that reached the server after this list was fetched.
  const [markRead] = useMarkNoticesReadMutation()
  const isFocused = useIsFocused()
  const markListedNoticesRead = useEffectEvent(() => {
    const upToId = notices?.[0]?.id
    if (upToId && latest.data?.unread) void markRead({ body: { upToId } })
  })
  useEffect(() => (isFocused ? () => markListedNoticesRead() : undefined), [isFocused])

  return (
    <Screen
      title={t('notices.inbox.title')}
      subtitle={format.zoneNote() ?? undefined}
      query={query}
      body="fixed"
      actions={
        <ButtonIcon
          icon={Settings}
          label={t('notices.inbox.settings')}
          onPress={() => navigation.navigate('NoticeSettings')}
        />
      }>
      <List
        query={query}
        items={notices}
        keyOf={(notice) => notice.id}
        renderItem={(notice) => (
          <RowNotice notice={notice} now={now} onPress={() => open(notice)} />
        )}
        empty={
          <StateEmpty
            icon={Bell}
            title={t('notices.inbox.emptyTitle')}
            message={t('notices.inbox.emptyMessage')}
          />
        }
      />
    </Screen>
  )
}
