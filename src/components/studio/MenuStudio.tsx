import Bike from 'lucide-react-native/icons/bike'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import FileUp from 'lucide-react-native/icons/file-up'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Settings from 'lucide-react-native/icons/settings'
import Tags from 'lucide-react-native/icons/tags'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useLayout } from '../../global/hooks/useLayout'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from '../common/Icon'
import Row from '../common/Row'
import SectionTitle from '../common/SectionTitle'
import Text from '../common/Text'
import Touch from '../common/Touch'

const menus = {
  daily: [
    ['Schedule', CalendarDays],
    ['RiderLookup', Users],
    ['Reports', ChartColumn],
  ],
  manage: [
    ['Rooms', Bike],
    ['Instructors', MicVocal],
    ['Products', Tags],
    ['ImportRiders', FileUp],
    ['StaffLog', ScrollText],
    ['StudioSettings', Settings],
  ],
} as const

type Props = {
  /** `daily` is a line of tiles, and `manage` a list. */
  menu: keyof typeof menus
  onOpen: (screen: (typeof menus)[keyof typeof menus][number][0]) => void
}

export default function MenuStudio({ menu, onOpen }: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { cramped } = useLayout()
  if (menu === 'daily') {
    return (
      <View style={[styles.tiles, !cramped && styles.line]}>
        {menus.daily.map(([screen, icon]) => (
          <Touch
            key={screen}
            onPress={() => onOpen(screen)}
            style={[styles.tile, cramped ? styles.horizontalTile : styles.share]}>
            <Icon icon={icon} size={22} />
            <Text variant="label" align="center">
              {t(`studio.menu.${screen}`)}
            </Text>
          </Touch>
        ))}
      </View>
    )
  }
  return (
    <>
      <SectionTitle inset title={t('studio.manage')} />
      {menus.manage.map(([screen, icon]) => (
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

const useStyles = makeStyles(({ colors, margin, radius }) => ({
  tiles: { gap: 8, paddingHorizontal: margin, paddingTop: 16 },
  line: { flexDirection: 'row' },
  horizontalTile: { flexDirection: 'row', gap: 12, paddingHorizontal: 16 },
  share: { flex: 1 },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.raised,
    borderRadius: radius.button,
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 12,
  },
}))
