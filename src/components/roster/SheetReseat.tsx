import type { Roster, RosterEntry } from '@nabda/core/contract/studio/roster'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import Sheet from '../common/Sheet'
import TextMarked from '../common/TextMarked'
import { useRiderName } from '../riders/useRiderName'
import FloorPicker from './FloorPicker'
import { freeBikesIn, holderOf } from './seats'

type Props = {
  visible: boolean
  roster: Roster
  /** A rider to move, or a no-show whose own bike has gone. */
  entry: RosterEntry
  onConfirm: (choice: { bikeId: string; swapWith?: string }) => unknown
  onClose: () => void
}

export default function SheetReseat({ roster, entry, onConfirm, ...sheet }: Props): ReactElement {
  const { t } = useTranslation()
  const nameOf = useRiderName()
  const [bikeId, setBikeId] = useState<string>()
  if (!sheet.visible && bikeId) setBikeId(undefined)

  const seated = entry.status !== 'no_show'
  const choices = seated ? roster.bikes : freeBikesIn(roster)
  const bike = choices.find(({ id }) => id === bikeId)
  const other = bike && holderOf(roster, bike.id)
  const unseated = choices.length > 0 ? 'gone' : 'noneFree'

  function label(): string {
    if (!bike) return t('roster.reseat.pick')
    if (other) return t('roster.reseat.swap', { name: nameOf(other.rider) })
    return t('roster.reseat.move', { number: bike.number })
  }

  return (
    <Sheet
      {...sheet}
      title={t(seated ? 'roster.reseat.title' : 'roster.undo.no_show')}
      footer={
        choices.length > 0 && (
          <Button
            needsNetwork
            disabled={!bike}
            label={label()}
            onPress={() => bike && onConfirm({ bikeId: bike.id, swapWith: other?.id })}
          />
        )
      }>
      <TextMarked>
        {t(`roster.reseat.${seated ? 'from' : unseated}`, {
          name: nameOf(entry.rider),
          number: entry.bikeNumber,
        })}
      </TextMarked>
      {choices.length > 0 && (
        <FloorPicker
          roster={roster}
          value={bike?.id}
          ownBikeId={seated ? entry.bikeId : undefined}
          onChange={setBikeId}
        />
      )}
    </Sheet>
  )
}
