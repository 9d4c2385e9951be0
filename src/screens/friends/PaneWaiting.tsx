import type { FriendCircle } from '@nabda/core/contract/friends'
import { shortName } from '@nabda/core/format/riderName'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import SectionTitle from '../../components/common/SectionTitle'
import CardSharingOffer from '../../components/friends/CardSharingOffer'
import RowJoinClass from '../../components/friends/RowJoinClass'
import Section from '../../components/friends/Section'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useDismissInviteMutation } from '../../redux/friends/endpoints'
import PaneRequests from './PaneRequests'
import { useSetSharing } from './useSetSharing'

type Props = { circle: FriendCircle }

/** What waits for her answer, above the list of friends. */
export default function PaneWaiting({ circle }: Props): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const setSharing = useSetSharing()
  const [dismiss] = useDismissInviteMutation()
  return (
    <>
      {circle.offerSharing && <CardSharingOffer onAnswer={setSharing} />}
      <Section title={t('friends.invites.title')} items={circle.invites}>
        {({ id, from, class: session, myBikeNumber }) => (
          <RowJoinClass
            session={session}
            reason={t('friends.invites.from', { name: shortName(from) })}
            myBikeNumber={myBikeNumber}
            onOpenClass={() => navigation.navigate('ClassDetail', { classId: session.id })}
            onOpenMap={() =>
              navigation.navigate('BikeMap', { classId: session.id, nearFriendId: from.id })
            }
            onDismiss={() => dismiss({ params: { id } }).unwrap()}
          />
        )}
      </Section>
      <PaneRequests requests={circle.incoming} />
      {circle.friends.length > 0 && (
        <SectionTitle inset title={t('friends.count', { count: circle.friends.length })} />
      )}
    </>
  )
}
