import type { Roster } from '@nabda/core/contract/studio/roster'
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
import { combineRefetch } from '../studio/queries'
import { useDeskRefusal } from './useDeskRefusal'

export default function WalkInBike({ navigation, route }: ScreenProps<'WalkInBike'>): ReactElement {
  const { classId, riderId, fromProfile } = route.params
  const { t } = useTranslation()
  const now = useNow()
  const toast = useToast()
  const formatName = useRiderName()
  const showRefusal = useDeskRefusal()
  const rosterQuery = useReadRosterQuery({ params: { id: classId } })
  const query = useCheckWalkInQuery({ params: { id: classId, riderId } })
  const [bookWalkIn, booking] = useBookWalkInMutation()
  const [bikeId, setBikeId] = useState(route.params.bikeId)
  const [checkInOverride, setCheckInOverride] = useState<boolean>()

  const roster = rosterQuery.data
  const check = query.data
  const freeBikes = roster && takesWalkIns(roster, now) ? freeBikesIn(roster) : []
  const selectedBike = roster?.bikes.find(({ id }) => id === bikeId)
  const bike = freeBikes.find(({ id }) => id === bikeId) ?? freeBikes[0]
  // Defaults to true within an hour of the start. Earlier bookings are usually made by phone.
  const checkIn =
    checkInOverride ?? (roster !== undefined && isBefore(roster.class.startsAt, now + HOUR))
  const returnToRoster = (): void => navigation.popTo('Roster', { classId })

  async function bookRider(useTrial: boolean): Promise<void> {
    if (!bike || !check) return
    const body = { riderId, bikeId: bike.id, useTrial, checkIn }
    await bookWalkIn({ params: { id: classId }, body }).unwrap()
    toast.show(t('roster.seated', { name: formatName(check.rider), number: bike.number }))
    if (!navigation.isFocused()) return
    if (fromProfile) navigation.popTo('RiderProfile', { riderId })
    else returnToRoster()
  }

  function renderPicker(loadedRoster: Roster): ReactElement {
    if (!bike)
      return (
        <StateNoWalkIns
          session={loadedRoster.class}
          now={now}
          onBack={fromProfile ? () => navigation.goBack() : returnToRoster}
        />
      )
    if (check?.obstacle) return <StateBlocked obstacle={check.obstacle} onRetry={query.refetch} />
    return (
      <>
        <Checkbox
          label={t('roster.walkIn.checkIn')}
          value={checkIn}
          onChange={setCheckInOverride}
        />
        <FloorPicker roster={loadedRoster} value={bike.id} onChange={setBikeId} />
      </>
    )
  }

  return (
    <Screen
      title={t('roster.walkIn.title')}
      subtitle={useClassLine(roster?.class, now)}
      query={combineRefetch(query, rosterQuery)}
      footer={
        bike &&
        check?.obstacle === null && (
          <ButtonsWalkIn
            check={check}
            bikeNumber={bike.number}
            selectedNumber={
              booking.isLoading || booking.isSuccess ? undefined : selectedBike?.number
            }
            onBook={(useTrial) => bookRider(useTrial).catch(showRefusal)}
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
            <Loaded query={rosterQuery}>{renderPicker}</Loaded>
          </View>
        )}
      </Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({ steps: { flexGrow: 1, marginVertical: -16 } })
