import type { BikeMap, MapBike } from '@nabda/core/contract/classes'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import ButtonsConfirm from '../../../components/bikeMap/ButtonsConfirm'
import NoteMap from '../../../components/bikeMap/NoteMap'
import type { Purpose } from '../../../components/bikeMap/purpose'
import SummaryChoice from '../../../components/bikeMap/SummaryChoice'
import { useTerms } from '../../../components/bikeMap/useTerms'
import ButtonStanding from '../../../components/classes/ButtonStanding'
import { standingWith } from '../../../components/classes/standing'
import Button from '../../../components/common/Button'
import { useErrorText } from '../../../global/hooks/useErrorText'
import { useNow } from '../../../global/hooks/useNow'
import { walletApi } from '../../../redux/wallet/endpoints'
import SheetJoinWaitlist from '../../waitlist/SheetJoinWaitlist'
import { useClassAction } from '../useClassAction'
import ButtonFavourite from './ButtonFavourite'
import ButtonObstacle from './ButtonObstacle'
import type { Confirming } from './useConfirm'
import type { Obstacle } from './useObstacle'

type Props = Confirming & {
  map: BikeMap
  purpose: Purpose
  chosen: MapBike | undefined
  obstacle: Obstacle | null
  refreshing: boolean
}

/** Under the room: what her choice means, or what is in her way, and the one thing to do next. */
export default function FootMap(props: Props): ReactElement {
  const { map, purpose, chosen, obstacle, refreshing, sending, unanswered, confirm } = props
  const { t } = useTranslation()
  const errorText = useErrorText()
  const wallet = walletApi.endpoints.readWallet.useQueryState().data
  const terms = useTerms(map, purpose, chosen, Boolean(wallet?.membershipEndsAt))
  const { act, joinSheet } = useClassAction()
  const standing = standingWith(map.class, useNow())
  const isFull = !sending && (standing === 'full' || standing === 'waiting')
  const bike = chosen ?? map.bikes.find(({ state }) => state === 'yours')

  function renderWords(): ReactElement {
    if (unanswered) return <NoteMap tone="warning" text={t('classes.map.unanswered')} />
    if (isFull)
      return (
        <NoteMap
          tone="neutral"
          text={t(obstacle === 'bike_taken' ? 'classes.map.lastTaken' : 'classes.map.full')}
        />
      )
    if (obstacle === 'waiver_required')
      return <NoteMap tone="warning" text={t('classes.map.waiverRequired')} />
    if (obstacle) return <NoteMap tone="danger" text={errorText({ code: obstacle, status: 0 })} />
    return (
      <SummaryChoice map={map} bike={bike} terms={terms}>
        {bike && <ButtonFavourite bike={bike} />}
      </SummaryChoice>
    )
  }

  function renderButtons(): ReactElement {
    if (unanswered)
      return <Button label={t('common.retry')} busy={sending} onPress={() => confirm(unanswered)} />
    if (isFull && purpose.kind === 'book')
      return <ButtonStanding standing={standing} onPress={() => act(map.class, standing)} />
    const isMoving = purpose.kind === 'move'
    if (isFull) return <ButtonObstacle obstacle="class_full" isMoving={isMoving} />
    if (obstacle && obstacle !== 'bike_taken' && obstacle !== 'bike_out_of_service')
      return <ButtonObstacle obstacle={obstacle} isMoving={isMoving} />
    const isNew = purpose.kind === 'book'
    // Back from the Shop, the map needs a moment to hear of her new credit.
    const mayHavePaid = isNew && !map.payment && !map.trialAvailable && refreshing
    return (
      <ButtonsConfirm
        trial={isNew && map.trialAvailable}
        canPay={map.payment !== null}
        disabled={!chosen}
        busy={sending || mayHavePaid}
        onConfirm={(useTrial) =>
          chosen &&
          confirm({ purpose, useTrial, seat: { classId: map.class.id, bikeId: chosen.id } })
        }
      />
    )
  }

  return (
    <>
      {renderWords()}
      {renderButtons()}
      <SheetJoinWaitlist {...joinSheet} />
    </>
  )
}
