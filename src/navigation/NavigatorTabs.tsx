import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import ScreenBoundary from '../components/common/ScreenBoundary'
import type { TabParams } from '../global/routes'
import { useUser } from '../redux/session/useUser'
import Account from '../screens/account/Account'
import Bookings from '../screens/bookings/Bookings'
import Classes from '../screens/classes/Classes'
import Friends from '../screens/friends/Friends'
import MyClasses from '../screens/roster/MyClasses'
import Studio from '../screens/studio/Studio'
import BarTabs from './BarTabs'

const Tab = createBottomTabNavigator<TabParams>()

export default function NavigatorTabs(): ReactElement {
  const { role } = useUser()
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <BarTabs {...props} />}>
      <Tab.Screen name="Classes" component={Classes} />
      <Tab.Screen name="Bookings" component={Bookings} />
      <Tab.Screen name="Friends" component={Friends} />
      <Tab.Screen name="Account" component={Account} />
      {role === 'staff' && <Tab.Screen name="Studio" component={Studio} />}
      {role === 'instructor' && <Tab.Screen name="MyClasses" component={MyClasses} />}
    </Tab.Navigator>
  )
}
