import Bike from 'lucide-react-native/icons/bike'
import FileUp from 'lucide-react-native/icons/file-up'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Settings from 'lucide-react-native/icons/settings'
import Tags from 'lucide-react-native/icons/tags'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Row from '../common/Row'
import SectionTitle from '../common/SectionTitle'

const ITEMS = [
  ['Rooms', Bike],
  ['Instructors', MicVocal],
  ['Products', Tags],
  ['ImportRiders', FileUp],
  ['StaffLog', ScrollText],
  ['StudioSettings', Settings],
] as const

type Props = { onOpen: (screen: (typeof ITEMS)[number][0]) => void }

export default function MenuManage({ onOpen }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <SectionTitle inset title={t('studio.manage')} />
      {ITEMS.map(([screen, icon]) => (
        <Row
          key={screen}
          icon={icon}
          title={t(`studio.menu.${screen}`)}
          onPress={() => onOpen(screen)}
        />
      ))}
    </>
  )
}
