import { WEEK_DAYS, weekStartOf } from '@nabda/core/rules/schedule'
import { addStudioDays, type StudioDate, studioDateOf } from '@nabda/core/rules/time'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import BarWeek from '../../components/schedule/BarWeek'
import { isStanding, weekOf } from '../../components/schedule/week'
import { useFormat } from '../../global/hooks/useFormat'
import { useLayout } from '../../global/hooks/useLayout'
import { useNow } from '../../global/hooks/useNow'
import type { ScreenProps } from '../../global/routes'
import { makeStyles } from '../../global/theme/makeStyles'
import { useReadScheduleQuery } from '../../redux/schedule/endpoints'
import { omitPreviousData } from '../studio/queries'
import SheetCopyWeek from './SheetCopyWeek'
import ToolsWeek from './ToolsWeek'
import WeekClasses from './WeekClasses'

export default function Schedule({ navigation, route }: ScreenProps<'Schedule'>): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const { cramped } = useLayout()
  const today = studioDateOf(useNow())
  const week = weekOf(route.params?.date ?? today)
  const query = omitPreviousData(useReadScheduleQuery({ query: week }))
  const [copying, setCopying] = useState(false)
  const standing = query.data?.classes.filter(isStanding)
  const source = standing?.length === 0 ? addStudioDays(week.from, -WEEK_DAYS) : week.from
  const ahead = {
    from: week.from > today ? week.from : today,
    to: week.to > today ? week.to : today,
  }

  const show = (date: StudioDate): void => navigation.setParams({ date })
  const add = (date: StudioDate): void => navigation.navigate('ClassEditor', { date })
  const detail = format.join(
    week.from === weekStartOf(today) && t('schedule.thisWeek'),
    standing && t('schedule.classCount', { count: standing.length }),
    format.zoneNote(),
  )
  const bar = <BarWeek date={week.from} detail={detail} onChange={show} />

  return (
    <Screen
      wide
      title={t('schedule.title')}
      query={query}
      body="flush"
      hero={cramped && bar}
      tabs={!cramped && <View style={styles.bar}>{bar}</View>}
      footer={
        <ToolsWeek
          days={ahead}
          today={today}
          onCopy={() => setCopying(true)}
          onAdd={() => add(ahead.from)}
        />
      }>
      <Loaded query={query}>
        {(loaded) =>
          loaded.classes.length + loaded.closedDays.length > 0 ? (
            <WeekClasses {...loaded} from={week.from} today={today} onAdd={add} />
          ) : (
            <StateEmpty
              icon={CalendarPlus}
              title={t('schedule.empty.title')}
              message={t('schedule.empty.message')}
            />
          )
        }
      </Loaded>
      <SheetCopyWeek
        visible={copying}
        source={source}
        today={today}
        onClose={() => setCopying(false)}
        onDone={(target) => {
          setCopying(false)
          show(target)
        }}
      />
    </Screen>
  )
}

const useStyles = makeStyles(({ margin }) => ({
  bar: { paddingBottom: 12, paddingHorizontal: margin },
}))
