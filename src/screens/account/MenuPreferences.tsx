import type { Language } from '@nabda/core/contract/account'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Eye from 'lucide-react-native/icons/eye'
import KeyRound from 'lucide-react-native/icons/key-round'
import Languages from 'lucide-react-native/icons/languages'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Choices from '../../components/common/Choices'
import Divider from '../../components/common/Divider'
import Row from '../../components/common/Row'
import RowSwitch from '../../components/common/RowSwitch'
import SectionTitle from '../../components/common/SectionTitle'
import Sheet from '../../components/common/Sheet'
import Text from '../../components/common/Text'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { languageNames, useLanguage } from '../../global/hooks/useLanguage'
import { useUser } from '../../redux/session/useUser'
import { useSetSharing } from '../friends/useSetSharing'

const languages = (['en', 'ar'] as const).map((value) => ({ value, label: languageNames[value] }))

export default function MenuPreferences(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { shareBookings } = useUser()
  const setSharing = useSetSharing()
  const { language, setLanguage } = useLanguage()
  const [choosing, setChoosing] = useState(false)

  function choose(chosen: Language): void {
    setChoosing(false)
    setLanguage(chosen)
  }

  return (
    <>
      <SectionTitle inset title={t('account.sections.preferences')} />
      <RowSwitch
        needsNetwork
        icon={Eye}
        label={t('friends.sharing.label')}
        detail={t('friends.sharing.detail')}
        value={shareBookings}
        onChange={setSharing}
      />
      <Row
        icon={BellRing}
        title={t('notices.inbox.settings')}
        onPress={() => navigation.navigate('NoticeSettings')}
      />
      <Row
        icon={KeyRound}
        title={t('passkeys.title')}
        onPress={() => navigation.navigate('Passkeys')}
      />
      <Row
        icon={Languages}
        title={t('account.language')}
        value={languageNames[language]}
        onPress={() => setChoosing(true)}
      />
      <Divider />
      <Sheet visible={choosing} title={t('account.language')} onClose={() => setChoosing(false)}>
        <Choices
          label={t('account.language')}
          options={languages}
          value={language}
          onChange={choose}
        />
        <Text variant="caption" color="quiet">
          {t('account.languageHint')}
        </Text>
      </Sheet>
    </>
  )
}
