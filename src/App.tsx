import type { ComponentType, ReactElement, ReactNode } from 'react'
import { StatusBar, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { ServicesContext } from './global/hooks/useServices'
import type { Services } from './global/services'
import { darkColors } from './global/theme/colors'
import NavigatorRoot from './navigation/NavigatorRoot'
import ProviderAppearance from './providers/ProviderAppearance'
import ProviderConnection from './providers/ProviderConnection'
import ProviderLanguage from './providers/ProviderLanguage'
import { useOpenStore } from './redux/useOpenStore'

type Props = {
  services: Services
  /** Tells the app its frame and insets. */
  SafeArea?: ComponentType<{ children: ReactNode }>
}

export default function App({ services, SafeArea = SafeAreaProvider }: Props): ReactElement {
  const opened = useOpenStore(services)
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ServicesContext value={services}>
        <SafeArea>
          {opened && (
            <Provider store={opened.store}>
              <ProviderConnection>
                <ProviderLanguage flush={opened.flush}>
                  <ProviderAppearance>
                    <NavigatorRoot />
                  </ProviderAppearance>
                </ProviderLanguage>
              </ProviderConnection>
            </Provider>
          )}
        </SafeArea>
      </ServicesContext>
    </GestureHandlerRootView>
  )
}

// The launch screen's colour, so that nothing flashes before the first screen.
const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: darkColors.surface } })
