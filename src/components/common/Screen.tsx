import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useNavigation, useRoute } from '@react-navigation/native'
import { type ReactElement, type ReactNode, useContext } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useRefreshOnReturn } from '../../global/hooks/useRefreshOnReturn'
import { makeStyles } from '../../global/theme/makeStyles'
import BannerOffline from './BannerOffline'
import Column from './Column'
import Header from './Header'
import ScreenBody, { type ScreenBodyProps } from './ScreenBody'

type Props = ScreenBodyProps & {
  title?: string
  subtitle?: string
  /** By default the arrow goes back, where there is a screen to go back to. Null hides it. */
  onBack?: (() => void) | null
  leading?: ReactNode
  actions?: ReactNode
  tabs?: ReactNode
  /** Stays at the foot, clear of the keyboard and the home bar. */
  footer?: ReactNode
}

/** The frame of every screen. For a dark one, put it inside `OnDark`. */
export default function Screen(props: Props): ReactElement {
  const { title, subtitle, onBack, leading, actions, tabs, footer, ...body } = props
  const styles = useStyles()
  const navigation = useNavigation()
  const { key } = useRoute()
  const insets = useSafeAreaInsets()
  const inTab = useContext(BottomTabBarHeightContext) !== undefined
  const isFirst = inTab || navigation.getState()?.routes[0]?.key === key
  const goBack = isFirst || onBack === null ? undefined : () => navigation.goBack()
  useRefreshOnReturn(body.query)
  return (
    <View
      style={[
        styles.screen,
        {
          paddingBottom: inTab ? 0 : insets.bottom,
          paddingHorizontal: Math.max(insets.left, insets.right),
        },
      ]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <Header
          title={title}
          subtitle={subtitle}
          onBack={onBack ?? goBack}
          leading={leading}
          actions={actions}
          tabs={tabs}
        />
        <BannerOffline updatedAt={body.query?.fulfilledTimeStamp} />
        <ScreenBody {...body} />
        {footer ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            style={styles.foot}>
            <Column style={styles.footer}>{footer}</Column>
          </ScrollView>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  )
}

const useStyles = makeStyles(({ colors, margin }) => ({
  screen: { backgroundColor: colors.surface, flex: 1 },
  foot: {
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '45%',
  },
  footer: { gap: 12, paddingHorizontal: margin, paddingVertical: 12 },
}))
