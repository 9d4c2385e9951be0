import Download from 'lucide-react-native/icons/download'
import LogOut from 'lucide-react-native/icons/log-out'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import Row from '../../components/common/Row'
import SectionTitle from '../../components/common/SectionTitle'
import Sheet from '../../components/common/Sheet'
import Text from '../../components/common/Text'
import { useAppNavigation } from '../../global/hooks/useAppNavigation'
import { useSignOutMutation } from '../../redux/session/endpoints'
import { useSaveMyData } from './useSaveMyData'

export default function MenuLeaving(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const saveMyData = useSaveMyData()
  const [signOut] = useSignOutMutation()
  const [asking, setAsking] = useState(false)
  return (
    <>
      <SectionTitle inset title={t('account.sections.leaving')} />
      <Row icon={Download} title={t('account.saveData')} onPress={saveMyData} />
      <Row icon={LogOut} title={t('account.signOut.action')} onPress={() => setAsking(true)} />
      <Row
        danger
        icon={Trash2}
        title={t('account.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <Sheet
        visible={asking}
        title={t('account.signOut.title')}
        onClose={() => setAsking(false)}
        footer={
          <>
            <Button
              label={t('account.signOut.here')}
              onPress={() => signOut({ everywhere: false }).unwrap()}
            />
            <Button
              needsNetwork
              variant="outlined"
              label={t('account.signOut.everywhere')}
              onPress={() => signOut({ everywhere: true }).unwrap()}
            />
          </>
        }>
        <Text>{t('account.signOut.message')}</Text>
      </Sheet>
    </>
  )
}
