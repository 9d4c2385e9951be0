import CalendarDays from 'lucide-react-native/icons/calendar-days'
import MapPin from 'lucide-react-native/icons/map-pin'
import Phone from 'lucide-react-native/icons/phone'
import Ticket from 'lucide-react-native/icons/ticket'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, View } from 'react-native'
import Loaded from '../../components/common/Loaded'
import Prose from '../../components/common/Prose'
import Row from '../../components/common/Row'
import Screen from '../../components/common/Screen'
import SectionTitle from '../../components/common/SectionTitle'
import Text from '../../components/common/Text'
import { useFormat } from '../../global/hooks/useFormat'
import { useToast } from '../../global/hooks/useToast'
import { useReadStudioInfoQuery } from '../../redux/session/endpoints'

export default function YourVisit(): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const toast = useToast()
  const query = useReadStudioInfoQuery()
  return (
    <Screen title={t('account.visit.title')} query={query}>
      <Loaded query={query}>
        {(studio) => {
          const address = format.pick(studio, 'address')
          const notes = format.pick(studio, 'firstVisitNotes')
          return (
            <>
              <View>
                <Text role="heading" variant="headline">
                  {format.pick(studio, 'name')}
                </Text>
                {address ? <Row bare icon={MapPin} title={address} /> : null}
                {studio.phone ? (
                  <Row
                    bare
                    icon={Phone}
                    title={format.phone(studio.phone)}
                    detail={t('account.visit.call')}
                    onPress={() =>
                      Linking.openURL(`tel:${studio.phone}`).catch(() =>
                        toast.warn(t('riders.cannotCall')),
                      )
                    }
                  />
                ) : null}
              </View>
              {notes ? (
                <>
                  <SectionTitle title={t('account.visit.first')} />
                  <Prose text={notes} />
                </>
              ) : null}
              <View>
                <SectionTitle title={t('account.visit.rules')} />
                <Row
                  bare
                  icon={CalendarDays}
                  title={t('account.visit.opens')}
                  detail={t('account.visit.days', { count: studio.bookingOpensDays })}
                />
                <Row
                  bare
                  icon={Undo2}
                  title={t('account.visit.cancel')}
                  detail={t('account.visit.hours', { count: studio.cancelWindowHours })}
                />
                <Row
                  bare
                  icon={Ticket}
                  title={t('account.visit.limit')}
                  detail={t('account.visit.upTo', { number: studio.maxUpcomingBookings })}
                />
              </View>
            </>
          )
        }}
      </Loaded>
    </Screen>
  )
}
