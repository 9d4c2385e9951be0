import { type StackNavigationOptions, createStackNavigator } from '@react-navigation/stack'
import type { ComponentType, ReactElement } from 'react'
import ScreenBoundary from '../components/common/ScreenBoundary'
import { useReducedMotion } from '../global/hooks/useReducedMotion'
import type { Screens } from '../global/routes'
import AccountLoading from '../screens/signIn/AccountLoading'
import ProfileSetup from '../screens/signIn/ProfileSetup'
import SignInCode from '../screens/signIn/SignInCode'
import Waiver from '../screens/signIn/Waiver'
import Welcome from '../screens/signIn/Welcome'
import { areaScreens } from './areaScreens'
import NavigatorTabs from './NavigatorTabs'
import type { StackParams } from './params'
import type { Stage } from './stage'

type Props = { stage: Stage }

const Stack = createStackNavigator()

/** Each stage opens on its first screen. */
const screensByStage: Record<Stage, Partial<Screens<StackParams>>> = {
  signedOut: { Welcome, SignInCode, Privacy: areaScreens.Privacy },
  loading: { AccountLoading },
  profile: { ProfileSetup },
  waiver: { FirstWaiver: Waiver },
  ready: { Tabs: NavigatorTabs, Waiver, ...areaScreens },
}

export default function NavigatorStack({ stage }: Props): ReactElement {
  const reducedMotion = useReducedMotion()
  const options: StackNavigationOptions = {
    ...(reducedMotion && { animation: 'none' }),
    cardStyle: { flex: 1 },
    headerShown: false,
  }
  return (
    <Stack.Navigator
      screenOptions={options}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}>
      <Stack.Group navigationKey={stage}>
        {Object.entries(screensByStage[stage]).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  )
}
