import FilePenLine from 'lucide-react-native/icons/file-pen-line'
import MapPin from 'lucide-react-native/icons/map-pin'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Divider from '../../components/common/Divider'
import Inline from '../../components/common/Inline'
import Row from '../../components/common/Row'
import SectionTitle from '../../components/common/SectionTitle'
import Tag from '../../components/common/Tag'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useFormat } from '../../global/hooks/useFormat'
import { useUser } from '../../redux/session/useUser'

export default function MenuStudio(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const format = useFormat()
  const { waiverAcceptedAt: acceptedAt, waiverCurrent } = useUser()
  return (
    <>
      <SectionTitle inset title={t('account.sections.studio')} />
      <Row
        icon={MapPin}
        title={t('account.visit.title')}
        onPress={() => navigation.navigate('YourVisit')}
      />
      <Row
        icon={FilePenLine}
        title={t('signIn.waiver.title')}
        value={
          acceptedAt ? t('account.waiver.acceptedOn', { date: format.date(acceptedAt) }) : undefined
        }
        onPress={() => navigation.navigate(acceptedAt ? 'AcceptedWaiver' : 'Waiver')}>
        {!waiverCurrent && (
          <Inline>
            <Tag
              tone="warning"
              label={t(acceptedAt ? 'account.waiver.changed' : 'account.waiver.needed')}
            />
          </Inline>
        )}
      </Row>
      <Row
        icon={ShieldCheck}
        title={t('account.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Divider />
    </>
  )
}
