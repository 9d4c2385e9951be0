import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { LucideIcon } from 'lucide-react-native'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import Ticket from 'lucide-react-native/icons/ticket'
import User from 'lucide-react-native/icons/user'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Badge from '../components/common/Badge'
import Column from '../components/common/Column'
import Icon from '../components/common/Icon'
import Text from '../components/common/Text'
import Touch from '../components/common/Touch'
import type { TabParams } from '../global/routes'
import { makeStyles } from '../global/theme/makeStyles'
import { useFriendsBadge } from '../screens/friends/useFriendsBadge'
import { useNoticesBadge } from '../screens/notices/useNoticesBadge'

type TabName = keyof TabParams

const icons: Record<TabName, LucideIcon> = {
  Classes: CalendarDays,
  Bookings: Ticket,
  Friends: Users,
  Account: User,
  Studio: LayoutGrid,
  MyClasses: MicVocal,
}

/** As in the system's own tab bars, labels keep their size, and a long press enlarges one on iOS. */
export default function BarTabs({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const badges: Partial<Record<TabName, number>> = {
    Friends: useFriendsBadge(),
    Account: useNoticesBadge(),
  }

  function openTab(routeKey: string, name: TabName): void {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true })
    if (!event.defaultPrevented) navigation.navigate(name)
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Column role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName
          const selected = index === state.index
          const color = selected ? 'ink' : 'quiet'
          const label = t(`common.tabs.${name}`)
          const number = badges[name] ?? 0
          return (
            <Touch
              key={route.key}
              role="tab"
              aria-label={number ? t('common.withNew', { label, number }) : label}
              aria-selected={selected}
              accessibilityLargeContentTitle={label}
              accessibilityShowsLargeContentViewer
              onPress={() => openTab(route.key, name)}
              style={styles.tab}>
              <View>
                <Icon icon={icons[name]} size={22} color={color} />
                <Badge count={number} style={styles.badge} />
              </View>
              <Text
                fixed
                variant="micro"
                weight={selected ? 'bold' : 'regular'}
                color={color}
                align="center">
                {label}
              </Text>
            </Touch>
          )
        })}
      </Column>
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.raised },
  tabs: { flexDirection: 'row', paddingHorizontal: 8 },
  // Sized from the label, because five equal widths wrap "My classes" at 320 points.
  tab: { alignItems: 'center', flexGrow: 1, gap: 4, justifyContent: 'center', minHeight: 56 },
  badge: { position: 'absolute', start: 14, top: -6 },
}))
