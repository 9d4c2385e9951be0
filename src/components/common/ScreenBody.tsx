import type { ReactElement, ReactNode } from 'react'
import { RefreshControl, ScrollView, View } from 'react-native'
import { usePullToRefresh } from '../../global/hooks/usePullToRefresh'
import type { Query } from '../../global/query'
import { makeStyles } from '../../global/theme/makeStyles'
import Column from './Column'
import Figures, { type Figure } from './Figures'
import OnDark from './OnDark'

export type ScreenBodyProps = {
  /**
   * `padded` scrolls, with margins and a gap between children. `flush` scrolls with neither, for
   * rows. `fixed` does not scroll, for a list or a map that fills it.
   */
  body?: 'padded' | 'flush' | 'fixed'
  /** The screen's main query: it dates the offline banner, and refreshes on a pull or a return. */
  query?: Query
  /** Continues the black header, and scrolls away. */
  hero?: ReactNode
  figures?: readonly Figure[]
  /** Uses all of a tablet's width. */
  wide?: boolean
  children?: ReactNode
}

const OVERSCROLL_HEIGHT = 1000

export default function ScreenBody({
  body = 'padded',
  query,
  hero,
  figures,
  wide,
  children,
}: ScreenBodyProps): ReactElement {
  const styles = useStyles()
  const pull = usePullToRefresh(query)
  const content = (
    <>
      {hero ? (
        <View style={styles.heroGround}>
          <Column wide={wide} style={styles.hero}>
            <OnDark>{hero}</OnDark>
          </Column>
        </View>
      ) : null}
      {figures && <Figures figures={figures} />}
      <Column wide={wide} style={styles[body]}>
        {children}
      </Column>
    </>
  )
  if (body === 'fixed') return content
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={query && <RefreshControl {...pull} style={styles.refreshControl} />}
      tabIndex={0}
      style={styles.fixed}>
      {hero || figures ? <View style={styles.overscroll} /> : null}
      {content}
    </ScrollView>
  )
}

const useStyles = makeStyles(({ colors, margin }) => ({
  content: { flexGrow: 1 },
  // iOS bounces past the top, which would open a gap between the header and the hero.
  overscroll: {
    backgroundColor: colors.header,
    height: OVERSCROLL_HEIGHT,
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
  },
  refreshControl: { zIndex: 1 },
  heroGround: { backgroundColor: colors.header },
  hero: { gap: 4, paddingBottom: 16, paddingHorizontal: margin },
  padded: { flexGrow: 1, gap: 16, padding: margin },
  flush: { flexGrow: 1, paddingBottom: margin },
  fixed: { flex: 1 },
}))
