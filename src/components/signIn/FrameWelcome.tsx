import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useKeyboardVisible } from '../../global/hooks/useKeyboardVisible'
import { useLayout } from '../../global/hooks/useLayout'
import { darkColors } from '../../global/theme/colors'
import { makeStyles } from '../../global/theme/makeStyles'
import Mark from '../common/Mark'
import OnDark from '../common/OnDark'
import Text from '../common/Text'
import Glow from './Glow'

type Props = { children: ReactNode }

/** Below this height, a full-size mark pushes the language button off screen. */
const COMPACT_HEIGHT = 660

/** Full-bleed and dark, with the mark above whatever she is asked. */
export default function FrameWelcome({ children }: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const { height, textScale } = useLayout()
  const isCompact = height / textScale < COMPACT_HEIGHT
  const isKeyboardVisible = useKeyboardVisible()
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Glow />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        style={{ marginBottom: isKeyboardVisible ? 0 : bottom, marginTop: top }}>
        <OnDark>
          <View style={[styles.identity, isCompact && styles.compactIdentity]}>
            {!isKeyboardVisible && <Mark size={isCompact ? 64 : 108} />}
            <Text fixed role="heading" variant="display" align="center" style={styles.name}>
              {t('common.appName')}
            </Text>
            <Text align="center" style={styles.tagline}>
              {t('signIn.tagline')}
            </Text>
          </View>
          {children}
        </OnDark>
      </ScrollView>
    </KeyboardAvoidingView>
  )
}

const useStyles = makeStyles(({ language, margin }) => ({
  screen: { backgroundColor: darkColors.surface, flex: 1 },
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: 12,
    maxWidth: 460,
    paddingBottom: 8,
    paddingHorizontal: margin,
    width: '100%',
  },
  identity: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', paddingVertical: 24 },
  compactIdentity: { paddingVertical: 8 },
  name:
    language === 'en'
      ? { fontSize: 40, letterSpacing: 8, lineHeight: 52, marginTop: 8, paddingStart: 8 }
      : { fontSize: 44, lineHeight: 64, marginTop: 8 },
  tagline: { opacity: 0.85 },
}))
