import Pencil from 'lucide-react-native/icons/pencil'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import ButtonIcon from '../../components/common/ButtonIcon'
import Loaded from '../../components/common/Loaded'
import Screen from '../../components/common/Screen'
import TabStrip from '../../components/common/TabStrip'
import Text from '../../components/common/Text'
import ButtonsRider from '../../components/riders/ButtonsRider'
import { useRiderName } from '../../components/riders/useRiderName'
import { useFormat } from '../../global/hooks/useFormat'
import { dataToShow } from '../../global/query'
import type { ScreenProps } from '../../global/routes'
import { useReadRiderQuery } from '../../redux/riders/endpoints'
import PaneBookings from './PaneBookings'
import PaneCredits from './PaneCredits'
import PaneProfile from './PaneProfile'
import { useRiderFigures } from './useRiderFigures'

const panes = { profile: PaneProfile, bookings: PaneBookings, credits: PaneCredits }
const ORDER = ['profile', 'bookings', 'credits'] as const

export default function RiderProfile({
  navigation,
  route,
}: ScreenProps<'RiderProfile'>): ReactElement {
  const { riderId } = route.params
  const { t } = useTranslation()
  const format = useFormat()
  const formatName = useRiderName()
  const query = useReadRiderQuery({ params: { id: riderId } })
  const figures = useRiderFigures(riderId)
  const [pane, setPane] = useState<keyof typeof panes>('profile')
  const rider = dataToShow(query)
  const Pane = panes[pane]
  const tabs = ORDER.map((value) => ({ value, label: t(`riders.panes.${value}`) }))
  return (
    <Screen
      body={pane === 'profile' ? 'padded' : 'fixed'}
      title={rider ? formatName(rider) : t('riders.roles.rider.name')}
      query={query}
      figures={rider && pane === 'profile' ? figures : undefined}
      hero={
        rider &&
        pane === 'profile' && (
          <Text variant="small" color="quiet" align="center" style={styles.since}>
            {t('riders.joined', { date: format.date(rider.createdAt) })}
          </Text>
        )
      }
      actions={
        rider && (
          <ButtonIcon
            icon={Pencil}
            label={t('riders.edit')}
            onPress={() => navigation.navigate('RiderEditor', { rider })}
          />
        )
      }
      footer={
        rider &&
        !rider.deactivatedAt && (
          <ButtonsRider
            onSell={() => navigation.navigate('DeskSale', { riderId })}
            onBook={() =>
              navigation.navigate('WalkInClass', { riderId, riderName: formatName(rider) })
            }
          />
        )
      }
      tabs={<TabStrip tabs={tabs} value={pane} onChange={setPane} />}>
      <Loaded query={query}>{(loaded) => <Pane rider={loaded} />}</Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({ since: { paddingTop: 16 } })
