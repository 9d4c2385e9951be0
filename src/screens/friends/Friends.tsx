import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import List from '../../components/common/List'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import TabStrip from '../../components/common/TabStrip'
import RowFriend from '../../components/friends/RowFriend'
import { useAppNavigation, useOpenTab } from '../../global/hooks/useAppNavigation'
import type { TabProps } from '../../global/routes'
import PaneOwnCode from './PaneOwnCode'
import PaneSearch from './PaneSearch'
import PaneSentAndBlocked from './PaneSentAndBlocked'
import PaneWaiting from './PaneWaiting'
import { useCircle } from './useCircle'
import { useFriendsBadge } from './useFriendsBadge'

export default function Friends({ route }: TabProps<'Friends'>): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const openTab = useOpenTab()
  const { query, circle } = useCircle()
  const activeTab = route.params?.tab ?? 'mine'
  const tabs = [
    { value: 'mine', label: t('friends.mine'), badge: useFriendsBadge() },
    { value: 'add', label: t('friends.add') },
  ] as const

  return (
    <Screen
      title={t('common.tabs.Friends')}
      query={query}
      body={activeTab === 'mine' ? 'fixed' : 'flush'}
      tabs={
        <TabStrip tabs={tabs} value={activeTab} onChange={(tab) => openTab('Friends', { tab })} />
      }>
      {activeTab === 'add' ? (
        <>
          <PaneSearch />
          <PaneOwnCode />
        </>
      ) : (
        <List
          query={query}
          items={circle?.friends}
          keyOf={(friend) => friend.id}
          renderItem={(friend) => (
            <RowFriend
              friend={friend}
              onPress={() => navigation.navigate('FriendRides', { friendId: friend.id })}
            />
          )}
          header={circle && <PaneWaiting circle={circle} />}
          footer={circle && <PaneSentAndBlocked circle={circle} />}
          empty={
            <StateEmpty
              icon={Users}
              title={t('friends.empty.title')}
              message={t('friends.empty.message')}
              action={{
                label: t('friends.add'),
                onPress: () => openTab('Friends', { tab: 'add' }),
              }}
            />
          }
        />
      )}
    </Screen>
  )
}
