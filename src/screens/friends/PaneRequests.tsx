import type { FriendRequest } from '@nabda/core/contract/friends'
import { shortName } from '@nabda/core/format/riderName'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Button from '../../components/common/Button'
import ButtonIcon from '../../components/common/ButtonIcon'
import Sheet from '../../components/common/Sheet'
import Text from '../../components/common/Text'
import RowRiderName from '../../components/friends/RowRiderName'
import Section from '../../components/friends/Section'
import { useToast } from '../../global/hooks/useToast'
import {
  useAcceptFriendRequestMutation,
  useBlockRiderMutation,
  useDeclineFriendRequestMutation,
} from '../../redux/friends/endpoints'

type Props = { requests: FriendRequest[] }

export default function PaneRequests({ requests }: Props): ReactElement {
  const { t } = useTranslation()
  const toast = useToast()
  const [acceptRequest] = useAcceptFriendRequestMutation()
  const [declineRequest] = useDeclineFriendRequestMutation()
  const [blockRider] = useBlockRiderMutation()
  const [unwanted, setUnwanted] = useState<FriendRequest | null>(null)
  const name = unwanted ? shortName(unwanted.rider) : ''

  async function accept({ id, rider }: FriendRequest): Promise<void> {
    await acceptRequest({ params: { id } }).unwrap()
    toast.show(t('friends.requests.nowFriends', { name: rider.firstName }))
  }

  async function refuse(how: 'declined' | 'blocked'): Promise<void> {
    if (!unwanted) return
    await declineRequest({ params: { id: unwanted.id } }).unwrap()
    if (how === 'blocked') await blockRider({ params: { id: unwanted.rider.id } }).unwrap()
    setUnwanted(null)
    toast.show(t(`friends.requests.${how}`))
  }

  return (
    <>
      <Section title={t('friends.requests.title')} items={requests}>
        {(request) => (
          <RowRiderName
            rider={request.rider}
            detail={t('friends.relations.incoming')}
            trailing={
              <>
                <Button
                  small
                  needsNetwork
                  label={t('friends.requests.accept')}
                  spokenLabel={t('friends.requests.acceptName', { name: shortName(request.rider) })}
                  onPress={() => accept(request)}
                />
                <View style={styles.decline}>
                  <ButtonIcon
                    icon={X}
                    color="quiet"
                    label={t('friends.requests.declineName', { name: shortName(request.rider) })}
                    onPress={() => setUnwanted(request)}
                  />
                </View>
              </>
            }
          />
        )}
      </Section>
      <Sheet
        visible={unwanted !== null}
        title={t('friends.requests.declineTitle')}
        onClose={() => setUnwanted(null)}
        footer={
          <>
            <Button
              needsNetwork
              label={t('friends.requests.decline')}
              onPress={() => refuse('declined')}
            />
            <Button
              needsNetwork
              variant="danger"
              label={t('friends.requests.block')}
              onPress={() => refuse('blocked')}
            />
          </>
        }>
        <Text>{t('friends.requests.declineMessage', { name })}</Text>
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({ decline: { marginEnd: -12, marginStart: -4 } })
