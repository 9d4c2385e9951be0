import { HOUR, isBefore } from '@nabda/core/rules/time'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Checkbox from '../../components/common/Checkbox'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import RowRider from '../../components/riders/RowRider'
import { useRiderName } from '../../components/riders/useRiderName'
import ButtonsWalkIn from '../../components/roster/ButtonsWalkIn'
import FloorPicker from '../../components/roster/FloorPicker'
import { freeBikesIn, takesWalkIns } from '../../components/roster/seats'
import StateBlocked from '../../components/roster/StateBlocked'
import StateNoWalkIns from '../../components/roster/StateNoWalkIns'
import { useClassLine } from '../../components/roster/useClassLine'
import { useNow } from '../../global/hooks/useNow'
import { useToast } from '../../global/hooks/useToast'
import type { ScreenProps } from '../../global/routes'
import {
  useBookWalkInMutation,
  useCheckWalkInQuery,
  useReadRosterQuery,
} from '../../redux/roster/endpoints'
import { useDeskRefusal } from './useDeskRefusal'

export default function WalkInBike({ navigation, route }: ScreenProps<'WalkInBike'>): ReactElement {
  const { classId, riderId } = route.params
  const { t } = useTranslation()
  const now = useNow()
  const toast = useToast()
  const nameOf = useRiderName()
  const showRefusal = useDeskRefusal()
  const { data: roster } = useReadRosterQuery({ params: { id: classId } })
  const query = useCheckWalkInQuery({ params: { id: classId, riderId } })
  const [bookWalkIn] = useBookWalkInMutation()
  const [bikeId, setBikeId] = useState(route.params.bikeId)
  const [isHere, setIsHere] = useState<boolean>()

  const check = query.data
  const free = roster && takesWalkIns(roster, now) ? freeBikesIn(roster) : []
  const bike = free.find(({ id }) => id === bikeId) ?? free[0]
  // Further ahead than this, she is more likely on the telephone than at the desk.
  const checkIn = isHere ?? (roster !== undefined && isBefore(roster.class.startsAt, now + HOUR))
  const toRoster = (): void => navigation.popTo('Roster', { classId })

  async function book(useTrial: boolean): Promise<void> {
    if (!bike || !check) return
    const body = { riderId, bikeId: bike.id, useTrial, checkIn }
    await bookWalkIn({ params: { id: classId }, body }).unwrap()
    toRoster()
    toast.show(t('roster.seated', { name: nameOf(check.rider), number: bike.number }))
  }

  function choice(): ReactElement | undefined {
    if (!roster) return undefined
    if (!bike) return <StateNoWalkIns session={roster.class} now={now} onBack={toRoster} />
    if (check?.obstacle) return <StateBlocked obstacle={check.obstacle} onRetry={query.refetch} />
    return (
      <>
        <Checkbox label={t('roster.walkIn.checkIn')} value={checkIn} onChange={setIsHere} />
        <FloorPicker roster={roster} value={bike.id} onChange={setBikeId} />
      </>
    )
  }

  return (
    <Screen
      title={t('roster.walkIn.title')}
      subtitle={useClassLine(roster?.class, now)}
      query={query}
      footer={
        bike &&
        check?.obstacle === null && (
          <ButtonsWalkIn
            check={check}
            bikeNumber={bike.number}
            onBook={(useTrial) => book(useTrial).catch(showRefusal)}
            onSell={() => navigation.navigate('DeskSale', { riderId })}
          />
        )
      }>
      <Loaded query={query}>
        {({ rider }) => (
          <View style={styles.steps}>
            <RowRider
              bare
              rider={rider}
              onPress={() => navigation.navigate('RiderProfile', { riderId })}
            />
            {choice()}
          </View>
        )}
      </Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({ steps: { flexGrow: 1, marginVertical: -16 } })
