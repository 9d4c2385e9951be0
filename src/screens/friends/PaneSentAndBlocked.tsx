import type { FriendCircle, RiderName } from '@nabda/core/contract/friends'
import { shortName } from '@nabda/core/format/riderName'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import RowRiderName from '../../components/friends/RowRiderName'
import Section from '../../components/friends/Section'
import { useFormat } from '../../global/hooks/useFormat'
import { useToast } from '../../global/hooks/useToast'
import {
  useUnblockRiderMutation,
  useWithdrawFriendRequestMutation,
} from '../../redux/friends/endpoints'

type Props = { circle: FriendCircle }

export default function PaneSentAndBlocked({ circle }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const toast = useToast()
  const [withdraw] = useWithdrawFriendRequestMutation()
  const [unblock] = useUnblockRiderMutation()

  function undoButton(undo: 'withdraw' | 'unblock', id: string, rider: RiderName): ReactElement {
    const label = t(`friends.${undo}.action`)
    const onPress = async (): Promise<void> => {
      await { withdraw, unblock }[undo]({ params: { id } }).unwrap()
      toast.show(t(`friends.${undo}.done`, { name: rider.firstName }))
    }
    const spokenLabel = format.list([label, shortName(rider)])
    return <Button small needsNetwork variant="grey" {...{ label, spokenLabel, onPress }} />
  }

  return (
    <>
      <Section title={t('friends.withdraw.title')} items={circle.outgoing}>
        {({ id, rider }) => (
          <RowRiderName
            rider={rider}
            detail={t('friends.relations.outgoing')}
            trailing={undoButton('withdraw', id, rider)}
          />
        )}
      </Section>
      <Section title={t('friends.unblock.title')} items={circle.blocked}>
        {(rider) => (
          <RowRiderName rider={rider} trailing={undoButton('unblock', rider.id, rider)} />
        )}
      </Section>
    </>
  )
}
