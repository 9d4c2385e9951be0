import type { NavigatorScreenParams } from '@react-navigation/native'
import type { TabParams } from '../global/routes'
import type { AreaParams } from './areaScreens'

export type StackParams = AreaParams & {
  Welcome: undefined
  SignInCode: { email: string }
  AccountLoading: undefined
  ProfileSetup: undefined
  FirstWaiver: undefined
  Tabs: NavigatorScreenParams<TabParams> | undefined
  Waiver: undefined
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged with the library's
    interface RootParamList extends StackParams {}
  }
}
