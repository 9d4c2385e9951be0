import type { Roster, RosterEntry } from '@nabda/core/contract/studio/roster'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Sheet from '../../components/common/Sheet'
import { useRiderName } from '../../components/riders/useRiderName'
import type { DeskActions, EntrySheet } from '../../components/roster/deskActions'
import DetailsEntry from '../../components/roster/DetailsEntry'
import PromptCancel from '../../components/roster/PromptCancel'
import SheetReseat from '../../components/roster/SheetReseat'
import { useToast } from '../../global/hooks/useToast'
import { useCancelForRiderMutation, useReseatRiderMutation } from '../../redux/roster/endpoints'
import type { LiveRoster } from './useLiveRoster'

type Props = {
  sheet: EntrySheet | null
  entry: RosterEntry
  roster: Roster
  now: number
  desk: DeskActions
  mark: LiveRoster['mark']
  onClose: () => void
}

/** One rider's details, and the two changes to her booking that need a second step. */
export default function SheetsEntry(props: Props): ReactElement {
  const { sheet, entry, roster, now, desk, mark, onClose } = props
  const { t } = useTranslation()
  const toast = useToast()
  const name = useRiderName()(entry.rider)
  const [reseatRider] = useReseatRiderMutation()
  const [cancelForRider] = useCancelForRiderMutation()
  const params = { id: entry.id }

  async function seat(body: { bikeId: string; swapWith?: string }): Promise<void> {
    if (entry.status === 'no_show') {
      onClose()
      return mark(entry.id, { status: 'booked', bikeId: body.bikeId })
    }
    const { bikeNumber: number } = await reseatRider({ params, body }).unwrap()
    onClose()
    toast.show(t('roster.seated', { name, number }))
  }

  async function cancel(keepForfeit: boolean): Promise<void> {
    await cancelForRider({ params, body: { keepForfeit } }).unwrap()
    onClose()
    toast.show(t('roster.cancel.done', { name }))
  }

  return (
    <>
      <Sheet visible={sheet === 'details'} title={name} onClose={onClose}>
        <DetailsEntry entry={entry} session={roster.class} now={now} desk={desk} />
      </Sheet>
      <SheetReseat
        visible={sheet === 'bike'}
        roster={roster}
        entry={entry}
        onConfirm={seat}
        onClose={onClose}
      />
      <Sheet visible={sheet === 'cancel'} title={t('roster.cancel.title')} onClose={onClose}>
        <PromptCancel entry={entry} now={now} onConfirm={cancel} onKeep={onClose} />
      </Sheet>
    </>
  )
}
