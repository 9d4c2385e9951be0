import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import FilePen from 'lucide-react-native/icons/file-pen-line'
import Footprints from 'lucide-react-native/icons/footprints'
import Lock from 'lucide-react-native/icons/lock'
import MapPin from 'lucide-react-native/icons/map-pin'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Loaded from '../../components/common/Loaded'
import Row from '../../components/common/Row'
import Screen from '../../components/common/Screen'
import SectionTitle from '../../components/common/SectionTitle'
import { useFormat } from '../../global/hooks/useFormat'
import type { ScreenProps } from '../../global/routes'
import { sessionApi, useReadStudioInfoQuery } from '../../redux/session/endpoints'

export default function StudioSettings({
  navigation,
}: ScreenProps<'StudioSettings'>): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const query = useReadStudioInfoQuery()
  const [readWaiver] = sessionApi.useLazyReadWaiverQuery()
  return (
    <Screen body="flush" title={t('settings.title')} query={query}>
      <Loaded query={query}>
        {(studio) => (
          <>
            <SectionTitle inset title={t('settings.sections.running')} />
            <Row
              icon={CalendarClock}
              title={t('settings.rules.title')}
              detail={format.join(
                t('settings.rules.windowIs', {
                  hours: t('common.hours', { count: studio.cancelWindowHours }),
                }),
                t('settings.rules.horizonIs', {
                  days: t('common.days', { count: studio.bookingOpensDays }),
                }),
              )}
              onPress={() => navigation.navigate('BookingRules', { studio })}
            />
            <Row
              icon={ShoppingBag}
              title={t('settings.products.title')}
              detail={t('settings.products.detail')}
              onPress={() => navigation.navigate('Products')}
            />
            <SectionTitle inset title={t('settings.sections.reading')} />
            <Row
              icon={MapPin}
              title={t('settings.details.title')}
              detail={format.pick(studio, 'address') || t('settings.details.missing')}
              onPress={() => navigation.navigate('StudioDetails', { studio })}
            />
            {(['firstVisitNotes', 'privacyText'] as const).map((field) => (
              <Row
                key={field}
                icon={field === 'privacyText' ? Lock : Footprints}
                title={t(`settings.${field}.title`)}
                detail={t(`settings.${field}.detail`)}
                onPress={() => navigation.navigate('StudioText', { studio, field })}
              />
            ))}
            <Row
              icon={FilePen}
              title={t('signIn.waiver.title')}
              detail={t('settings.waiver.detail')}
              onPress={async () =>
                navigation.navigate('WaiverEditor', { waiver: await readWaiver().unwrap() })
              }
            />
          </>
        )}
      </Loaded>
    </Screen>
  )
}
