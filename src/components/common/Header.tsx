import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLayout } from '../../global/hooks/useLayout'
import { useTheme } from '../../global/hooks/useTheme'
import { makeStyles } from '../../global/theme/makeStyles'
import ButtonIcon from './ButtonIcon'
import Column from './Column'
import OnDark from './OnDark'
import Text from './Text'

type Props = {
  title?: string
  subtitle?: string
  onBack?: () => void
  /** In the back arrow's place, where there is none. */
  leading?: ReactNode
  actions?: ReactNode
  tabs?: ReactNode
}

/** What the title needs before any room is spent on centring it. */
const TITLE_ROOM = 150

export default function Header(props: Props): ReactElement {
  const { title, subtitle, onBack, leading, actions, tabs } = props
  const { t } = useTranslation()
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const { cramped, width } = useLayout()
  const [actionsWidth, setActionsWidth] = useState(useTheme().target)
  const spare = Math.max(0, width - actionsWidth - TITLE_ROOM)
  const balance = cramped ? 0 : Math.min(actionsWidth, spare)
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <OnDark>
        <View style={[styles.bar, cramped && styles.wrapping]}>
          <View style={[styles.start, { minWidth: balance }]}>
            {onBack ? (
              <ButtonIcon
                directional
                icon={ChevronLeft}
                label={t('common.back')}
                onPress={onBack}
              />
            ) : (
              leading
            )}
          </View>
          <View style={[styles.title, cramped && styles.roomyTitle]}>
            {title ? (
              <Text role="heading" variant={cramped ? 'overline' : 'title'} align="center">
                {title}
              </Text>
            ) : null}
          </View>
          <View
            onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
            style={[styles.actions, !cramped && styles.reserved]}>
            {actions}
          </View>
        </View>
        {subtitle ? (
          <Text variant="small" color="quiet" align="center" style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
        <Column>{tabs}</Column>
      </OnDark>
    </View>
  )
}

const useStyles = makeStyles(({ colors, target }) => ({
  header: { backgroundColor: colors.header },
  bar: { alignItems: 'center', flexDirection: 'row', minHeight: 56, paddingHorizontal: 8 },
  wrapping: { flexWrap: 'wrap', justifyContent: 'center', paddingVertical: 6 },
  start: { alignItems: 'flex-start' },
  title: { flex: 1, paddingVertical: 4 },
  roomyTitle: { minWidth: '55%' },
  actions: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    maxWidth: '100%',
  },
  reserved: { minWidth: target },
  subtitle: { paddingBottom: 8, paddingHorizontal: 12 },
}))
