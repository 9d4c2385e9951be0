import type { Friend } from '@nabda/core/contract/friends'
import { shortName } from '@nabda/core/format/riderName'
import Bike from 'lucide-react-native/icons/bike'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import Tag from '../common/Tag'
import RowRiderName from './RowRiderName'

type Props = {
  friend: Friend
  classId: string
  isInvited: boolean
  canInvite: boolean
  onInvite: () => unknown
}

export default function RowInvitee({
  friend,
  classId,
  isInvited,
  canInvite,
  onInvite,
}: Props): ReactElement {
  const { t } = useTranslation()
  const ride = friend.upcoming.find((shared) => shared.class.id === classId)

  function standing(): ReactElement {
    if (ride) {
      return (
        <Tag
          tone="accent"
          icon={Bike}
          label={t('friends.picker.booked', { number: ride.bikeNumber })}
        />
      )
    }
    if (isInvited) return <Tag icon={Check} label={t('friends.picker.invited')} />
    return (
      <Button
        small
        needsNetwork
        disabled={!canInvite}
        label={t('friends.picker.invite')}
        spokenLabel={t('friends.picker.inviteName', { name: shortName(friend) })}
        onPress={onInvite}
      />
    )
  }

  return <RowRiderName isFriend rider={friend} trailing={standing()} />
}
