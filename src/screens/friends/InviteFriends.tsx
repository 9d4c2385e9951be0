import type { Friend } from '@nabda/core/contract/friends'
import { inviteObstacle } from '@nabda/core/rules/invites'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import ButtonIcon from '../../components/common/ButtonIcon'
import List from '../../components/common/List'
import Note from '../../components/common/Note'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import RowInvitee from '../../components/friends/RowInvitee'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import { useToast } from '../../global/hooks/useToast'
import type { ScreenProps } from '../../global/routes'
import { makeStyles } from '../../global/theme/makeStyles'
import { useListSentInvitesQuery, useSendInviteMutation } from '../../redux/friends/endpoints'
import { useCircle } from './useCircle'

export default function InviteFriends({
  navigation,
  route,
}: ScreenProps<'InviteFriends'>): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const toast = useToast()
  const now = useNow()
  const params = { id: route.params.classId }
  const { query: friendsQuery, circle } = useCircle()
  const invitesQuery = useListSentInvitesQuery({ params })
  const [sendInvite] = useSendInviteMutation()
  const query = circle ? invitesQuery : friendsQuery
  const { class: session, invites = [], invitesLeft = 0 } = invitesQuery.data ?? {}
  const obstacle = session && inviteObstacle(session, now)
  const addFriend = { label: t('friends.add'), onPress: () => navigation.navigate('AddFriend') }

  async function invite(friend: Friend): Promise<void> {
    await sendInvite({ params, body: { toUserId: friend.id } }).unwrap()
    toast.show(t('friends.picker.sent', { name: friend.firstName }))
  }

  const note = obstacle ? (
    <Note tone="warning" text={t(`friends.picker.${obstacle}`)} />
  ) : (
    <Note
      title={
        invitesLeft > 0
          ? t('friends.picker.left', { count: invitesLeft })
          : t('friends.picker.allUsed')
      }
      text={t('friends.picker.holdsNoBike')}
    />
  )

  return (
    <Screen
      title={t('friends.picker.title')}
      subtitle={
        session &&
        format.join(format.pick(session, 'type'), format.zoned(format.dayTime(session.startsAt)))
      }
      actions={<ButtonIcon icon={UserPlus} {...addFriend} />}
      query={query}
      body="fixed">
      <List
        query={query}
        items={circle?.friends}
        keyOf={(friend) => friend.id}
        renderItem={(friend) => (
          <RowInvitee
            friend={friend}
            classId={params.id}
            isInvited={invites.some((sent) => sent.toUserId === friend.id)}
            canInvite={!obstacle && invitesLeft > 0}
            onInvite={() => invite(friend)}
          />
        )}
        header={session && circle?.friends[0] && <View style={styles.note}>{note}</View>}
        empty={
          <StateEmpty
            icon={Users}
            title={t('friends.picker.nobody')}
            message={t('friends.picker.addFirst')}
            action={addFriend}
          />
        }
      />
    </Screen>
  )
}

const useStyles = makeStyles(({ margin }) => ({ note: { padding: margin, paddingBottom: 8 } }))
