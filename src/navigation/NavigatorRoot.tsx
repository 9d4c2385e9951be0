import { NavigationContainer } from '@react-navigation/native'
import { type ReactElement, useMemo } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import Overlays from '../components/common/Overlays'
import { useServices } from '../global/hooks/useServices'
import { useTheme } from '../global/hooks/useTheme'
import { toNavigationTheme } from '../global/theme/libraryThemes'
import { useAppSelector } from '../redux/hooks'
import { useReadMeQuery } from '../redux/session/endpoints'
import WatcherClasses from '../screens/classes/WatcherClasses'
import WatcherNotices from '../screens/notices/WatcherNotices'
import WatcherWallet from '../screens/wallet/WatcherWallet'
import NavigatorStack from './NavigatorStack'
import { selectStage } from './stage'

export default function NavigatorRoot(): ReactElement {
  const theme = useTheme()
  const { crashReports } = useServices()
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme])
  const stage = useAppSelector(selectStage)
  // Staff can change her role, and the waiver, at any time.
  useReadMeQuery(undefined, { skip: stage === 'signedOut', selectFromResult: () => ({}) })
  return (
    <NavigationContainer
      direction={theme.direction}
      documentTitle={{ enabled: false }}
      theme={navigationTheme}>
      <Overlays>
        <NavigatorStack stage={stage} />
        {stage === 'ready' && (
          <ErrorBoundary fallback={null} onError={(error) => crashReports.record(error)}>
            <WatcherClasses />
            <WatcherNotices />
            <WatcherWallet />
          </ErrorBoundary>
        )}
      </Overlays>
    </NavigationContainer>
  )
}
