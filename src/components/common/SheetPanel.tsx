import X from 'lucide-react-native/icons/x'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAnnouncement } from '../../global/hooks/useAnnouncement'
import { useKeyboardVisible } from '../../global/hooks/useKeyboardVisible'
import { useLayout } from '../../global/hooks/useLayout'
import { makeStyles } from '../../global/theme/makeStyles'
import ButtonIcon from './ButtonIcon'
import OnDark from './OnDark'
import Text from './Text'

type Props = {
  title: string
  onClose: () => void
  footer?: ReactNode
  flush?: boolean
  hidden?: boolean
  children: ReactNode
}

export default function SheetPanel({
  title,
  onClose,
  footer,
  flush,
  hidden,
  children,
}: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const isKeyboardVisible = useKeyboardVisible()
  const { cramped } = useLayout()
  const [viewportHeight, setViewportHeight] = useState(Infinity)
  const [contentHeight, setContentHeight] = useState(0)
  const isBodyClipped = !cramped && contentHeight - viewportHeight > 1
  useAnnouncement(title)
  const foot = footer ? (
    <View style={[styles.footer, isBodyClipped && styles.dividedFooter]}>{footer}</View>
  ) : null
  return (
    <View
      role="dialog"
      aria-modal={!hidden}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        hidden && styles.hidden,
        { paddingBottom: isKeyboardVisible ? 0 : bottom },
      ]}>
      <View style={styles.bar}>
        <OnDark>
          <Text
            role="heading"
            variant="heading"
            align="center"
            style={[styles.title, !cramped && styles.centred]}>
            {title}
          </Text>
          <ButtonIcon icon={X} label={t('common.close')} onPress={onClose} />
        </OnDark>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        tabIndex={0}
        style={styles.scroll}>
        <View style={!flush && styles.padded}>{children}</View>
        {cramped && foot}
      </ScrollView>
      {!cramped && foot}
    </View>
  )
}

const useStyles = makeStyles(({ colors, dark, margin, radius, target }) => ({
  panel: {
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderTopEndRadius: radius.sheet,
    borderTopStartRadius: radius.sheet,
    flexShrink: 1,
    maxWidth: 560,
    overflow: 'hidden',
    width: '100%',
  },
  hidden: { display: 'none' },
  bar: {
    alignItems: 'center',
    backgroundColor: dark ? colors.fill : colors.header,
    flexDirection: 'row',
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  title: { flex: 1 },
  centred: { marginStart: target },
  scroll: { flexGrow: 0 },
  padded: { gap: 16, padding: margin },
  footer: { gap: 12, paddingBottom: 16, paddingHorizontal: margin, paddingTop: 4 },
  dividedFooter: { borderTopColor: colors.hairline, borderTopWidth: 1, paddingTop: 12 },
}))
