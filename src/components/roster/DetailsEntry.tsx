import type { ClassSummary } from '@nabda/core/contract/classes'
import type { RosterEntry } from '@nabda/core/contract/studio/roster'
import { canMarkNoShow, noShowsOpenAt } from '@nabda/core/rules/attendance'
import { isActiveStatus } from '@nabda/core/rules/booking'
import { endOf, isBefore } from '@nabda/core/rules/time'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import User from 'lucide-react-native/icons/user'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../global/hooks/useFormat'
import Button from '../common/Button'
import ButtonGroup from '../common/ButtonGroup'
import Divider from '../common/Divider'
import Inline from '../common/Inline'
import Note from '../common/Note'
import Row from '../common/Row'
import Text from '../common/Text'
import FactsRider from '../riders/FactsRider'
import { useRiderName } from '../riders/useRiderName'
import ButtonReturnForfeit from './ButtonReturnForfeit'
import type { DeskActions } from './deskActions'
import TagsEntry from './TagsEntry'

type Props = { entry: RosterEntry; session: ClassSummary; now: number; desk: DeskActions }

export default function DetailsEntry({ entry, session, now, desk }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const name = useRiderName()(entry.rider)
  const { status, bikeNumber: number, paidWith } = entry
  const noShowsOpen = canMarkNoShow(session.startsAt, now)
  const time = format.time(noShowsOpenAt(session.startsAt))
  return (
    <>
      <Inline>
        <Text weight="medium">
          {format.join(
            t('common.bike', { number }),
            t(`roster.paidWith.${paidWith}`),
            t(`roster.status.${status}`),
          )}
        </Text>
        <TagsEntry entry={entry} />
      </Inline>
      {entry.latePromotion && (
        <Note text={t('roster.latePromotionNote', { time: format.weekdayTime(entry.createdAt) })} />
      )}
      <FactsRider rider={entry.rider} />
      {status === 'booked' && (
        <ButtonGroup>
          <Button
            small
            needsNetwork
            variant="outlined"
            disabled={!noShowsOpen}
            label={noShowsOpen ? t('roster.markNoShow') : t('roster.noShowFrom', { time })}
            onPress={() => desk.mark(entry, 'no_show')}
          />
          <Button
            small
            needsNetwork
            label={t('roster.checkIn')}
            onPress={() => desk.mark(entry, 'attended')}
          />
        </ButtonGroup>
      )}
      {(status === 'attended' || status === 'no_show') && (
        <Button
          small
          needsNetwork
          variant="grey"
          label={t(`roster.undo.${status}`)}
          onPress={() => desk.mark(entry, 'booked')}
        />
      )}
      <ButtonReturnForfeit booking={entry} about={name} onPress={() => desk.returnForfeit(entry)} />
      <View>
        <Divider />
        <Row
          bare
          icon={User}
          title={t('roster.openProfile')}
          onPress={() => desk.openProfile(entry.userId)}
        />
        {isActiveStatus(status) && isBefore(now, endOf(session)) && (
          <>
            <Row
              bare
              icon={ArrowLeftRight}
              title={t('roster.reseat.title')}
              onPress={() => desk.open('bike', entry)}
            />
            <Row
              bare
              danger
              icon={CalendarX}
              title={t('roster.cancel.start')}
              onPress={() => desk.open('cancel', entry)}
            />
          </>
        )}
      </View>
    </>
  )
}
