import { addStudioDays, studioDateOf } from '@nabda/core/rules/time'
import Search from 'lucide-react-native/icons/search'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import ButtonIcon from '../../components/common/ButtonIcon'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import { classesOn, isStanding, sumOf } from '../../components/schedule/week'
import HeroOpening from '../../components/studio/HeroOpening'
import ListDeskDay from '../../components/studio/ListDeskDay'
import ListOpening from '../../components/studio/ListOpening'
import MenuDaily from '../../components/studio/MenuDaily'
import MenuManage from '../../components/studio/MenuManage'
import { openingSteps } from '../../components/studio/opening'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useFormat } from '../../global/hooks/useFormat'
import { useLayout } from '../../global/hooks/useLayout'
import { useNow } from '../../global/hooks/useNow'
import { useReadOpeningProgressQuery, useReadScheduleQuery } from '../../redux/schedule/endpoints'
import PaneTasks from './PaneTasks'
import { combineRefetch } from './queries'

/** Leads a new studio to its first classes, and from then on is the desk's day. */
export default function Studio(): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const { wide } = useLayout()
  const now = useNow()
  const date = studioDateOf(now)
  const progress = useReadOpeningProgressQuery()
  const schedule = useReadScheduleQuery({ query: { from: date, to: addStudioDays(date, 1) } })
  const query = combineRefetch(schedule, progress)
  const steps = progress.data?.lastClassAt === null ? openingSteps(progress.data) : null
  const classes = schedule.data?.classes.filter(isStanding) ?? []
  const today = classesOn(date, classes)
  const seats = { booked: sumOf(today, 'booked'), capacity: sumOf(today, 'capacity') }
  const figures = [
    {
      value: format.number(today.length),
      label: t('studio.figures.classes', { count: today.length }),
    },
    { value: t('schedule.seats', seats), label: t('studio.figures.booked') },
    { value: format.number(sumOf(today, 'checkedIn')), label: t('studio.figures.checkedIn') },
  ]
  const daily = <MenuDaily onOpen={(screen) => navigation.navigate(screen)} />
  const dailyLeads = !wide && !steps

  return (
    <Screen
      wide
      title={t('common.tabs.Studio')}
      subtitle={steps ? undefined : format.join(format.day(now, 'long'), format.zoneNote())}
      query={query}
      body="flush"
      hero={steps && <HeroOpening steps={steps} />}
      figures={today.length > 0 ? figures : undefined}
      actions={
        <ButtonIcon
          icon={Search}
          label={t('studio.findRider')}
          onPress={() => navigation.navigate('RiderLookup', { autoFocus: true })}
        />
      }>
      <View style={wide && styles.panes}>
        <View style={wide && styles.main}>
          {dailyLeads && daily}
          <Loaded query={progress}>
            {() =>
              steps ? (
                <ListOpening steps={steps} onOpen={(screen) => navigation.navigate(screen)} />
              ) : (
                <Loaded query={query}>
                  {() => (
                    <ListDeskDay
                      classes={classes}
                      now={now}
                      onOpen={(classId) => navigation.navigate('Roster', { classId })}
                    />
                  )}
                </Loaded>
              )
            }
          </Loaded>
        </View>
        <View style={wide && styles.side}>
          {!dailyLeads && daily}
          {progress.data && <PaneTasks progress={progress.data} now={now} />}
          <MenuManage onOpen={(screen) => navigation.navigate(screen)} />
        </View>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: 12 },
  main: { flex: 3 },
  side: { flex: 2 },
})
