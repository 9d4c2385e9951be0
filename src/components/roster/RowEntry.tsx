import type { RosterEntry } from '@nabda/core/contract/studio/roster'
import { isActiveStatus } from '@nabda/core/rules/booking'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Text from '../common/Text'
import { useBikeFit } from '../riders/useBikeFit'
import { useRiderName } from '../riders/useRiderName'
import ButtonReturnForfeit from './ButtonReturnForfeit'
import ButtonsAttendance from './ButtonsAttendance'
import type { DeskActions } from './deskActions'
import RowSeat from './RowSeat'
import TagsEntry from './TagsEntry'

type Props = { entry: RosterEntry; noShowsOpen: boolean; desk: DeskActions }

export default function RowEntry({ entry, noShowsOpen, desk }: Props): ReactElement {
  const { t } = useTranslation()
  const name = useRiderName()(entry.rider)
  const fit = useBikeFit(entry.rider)
  const riding = isActiveStatus(entry.status)
  return (
    <RowSeat
      number={entry.bikeNumber}
      spokenNumber={t('common.bike', { number: entry.bikeNumber })}
      faint={!riding}
      name={name}
      onPress={() => desk.open('details', entry)}
      actions={
        entry.status === 'late_cancelled' ? (
          <ButtonReturnForfeit
            booking={entry}
            about={name}
            onPress={() => desk.returnForfeit(entry)}
          />
        ) : (
          <ButtonsAttendance
            name={name}
            status={entry.status}
            noShowsOpen={noShowsOpen}
            onMark={(status) => desk.mark(entry, status)}
          />
        )
      }>
      <TagsEntry entry={entry} />
      {riding && fit ? (
        <Text variant="caption" color="quiet">
          {fit}
        </Text>
      ) : null}
    </RowSeat>
  )
}
