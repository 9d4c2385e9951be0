import type { ScheduledClass } from '@nabda/core/contract/studio/schedule'
import {
  addStudioDays,
  endOf,
  HOUR,
  isBefore,
  MINUTE,
  studioDateOf,
  toMillis,
} from '@nabda/core/rules/time'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '../../global/theme/makeStyles'
import Note from '../common/Note'
import SectionTitle from '../common/SectionTitle'
import Tag from '../common/Tag'
import RowScheduled from '../schedule/RowScheduled'
import { classesOn, spansRooms } from '../schedule/week'

type Props = {
  /** Today's and tomorrow's. */
  classes: ScheduledClass[]
  now: number
  onOpen: (classId: string) => void
}

/** The desk's day, with what needs her first at the top. Once it is over, tomorrow shows. */
export default function ListDeskDay({ classes, now, onOpen }: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const date = studioDateOf(now)
  const today = classesOn(date, classes)
  const coming = today.filter((session) => isBefore(now, session.startsAt))
  const over = today.filter((session) => !isBefore(now, endOf(session)))
  const groups = [
    ['riding', today.filter((session) => !coming.includes(session) && !over.includes(session))],
    ['next', coming.slice(0, 1)],
    ['later', coming.slice(1)],
    ['tomorrow', coming.length === 0 ? classesOn(addStudioDays(date, 1), classes) : []],
    ['earlier', over],
  ] as const
  const minutes = coming[0] ? Math.ceil((toMillis(coming[0].startsAt) - now) / MINUTE) : Infinity
  const countdown = minutes <= HOUR / MINUTE && t('studio.day.startsIn', { count: minutes })

  return (
    <>
      {today.length === 0 && (
        <View style={styles.none}>
          <Note text={t('studio.day.none')} />
        </View>
      )}
      {groups.map(([group, sessions]) =>
        sessions.length > 0 ? (
          <View key={group}>
            <SectionTitle
              inset
              title={t(`studio.day.${group}`)}
              action={
                group === 'next' && countdown ? <Tag tone="warning" label={countdown} /> : null
              }
            />
            {sessions.map((session) => (
              <RowScheduled
                key={session.id}
                session={session}
                showRoom={spansRooms(classes)}
                onPress={() => onOpen(session.id)}
              />
            ))}
          </View>
        ) : null,
      )}
    </>
  )
}

const useStyles = makeStyles(({ margin }) => ({
  none: { paddingHorizontal: margin, paddingTop: 16 },
}))
