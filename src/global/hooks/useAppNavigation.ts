import { CommonActions, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import type { Navigation, TabParams } from '../routes'

export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>()
}

type OpenTab = <Name extends keyof TabParams>(screen: Name, params?: TabParams[Name]) => void

/** Goes to a tab from anywhere, closing the screens above the tabs. */
export function useOpenTab(): OpenTab {
  const navigation = useAppNavigation()
  return useCallback(
    (screen, params) =>
      navigation.dispatch(CommonActions.navigate('Tabs', { screen, params }, { pop: true })),
    [navigation],
  )
}

/** `goBack` for use after an `await`, by when another screen may be on top of the stack. */
export function useCloseScreen(): () => void {
  const navigation = useAppNavigation()
  return () => {
    if (navigation.isFocused()) navigation.goBack()
  }
}
