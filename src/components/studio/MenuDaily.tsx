import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useLayout } from '../../global/hooks/useLayout'
import { makeStyles } from '../../global/theme/makeStyles'
import Icon from '../common/Icon'
import Text from '../common/Text'
import Touch from '../common/Touch'

const ITEMS = [
  ['Schedule', CalendarDays],
  ['RiderLookup', Users],
  ['Reports', ChartColumn],
] as const

type Props = { onOpen: (screen: (typeof ITEMS)[number][0]) => void }

export default function MenuDaily({ onOpen }: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { cramped } = useLayout()
  return (
    <View style={[styles.tiles, !cramped && styles.line]}>
      {ITEMS.map(([screen, icon]) => (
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
