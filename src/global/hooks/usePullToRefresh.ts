import type { RefreshControlProps } from 'react-native'
import type { Query } from '../query'
import { usePress } from './usePress'
import { useTheme } from './useTheme'

/** The spinner shows for her own pull only, not for a refresh behind the screen. */
export function usePullToRefresh(query: Query | undefined): RefreshControlProps {
  const { colors } = useTheme()
  const { press, working } = usePress(() => query && !query.isUninitialized && query.refetch())
  return {
    refreshing: working,
    onRefresh: press,
    colors: [colors.ink],
    progressBackgroundColor: colors.card,
    tintColor: colors.quiet,
  }
}
