import { type ReactElement, type ReactNode, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { useAnnouncement } from '../../global/hooks/useAnnouncement'
import { useOnline } from '../../global/hooks/useOnline'
import { ToastContext, type ToastMessage } from '../../global/hooks/useToast'
import { CoverContext, TopSheetContext } from './overlayContexts'
import Toast from './Toast'

type Props = { children: ReactNode }

/** The app's layers: screens, then sheets, then the one toast. */
export default function Overlays({ children }: Props): ReactElement {
  const { t } = useTranslation()
  // Announced here, once, because every mounted screen renders its own offline banner.
  useAnnouncement(useOnline() ? null : t('common.offline'))
  const [sheetIds, setSheetIds] = useState<string[]>([])
  const [message, setMessage] = useState<ToastMessage | null>(null)
  const clearMessage = useCallback(() => setMessage(null), [])
  const cover = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId])
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId))
  }, [])
  return (
    <ToastContext value={setMessage}>
      <CoverContext value={cover}>
        <TopSheetContext value={sheetIds.at(-1)}>
          <Portal.Host>
            <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.screens}>
              {children}
            </View>
          </Portal.Host>
        </TopSheetContext>
      </CoverContext>
      {message && <Toast message={message} onDone={clearMessage} />}
    </ToastContext>
  )
}

const styles = StyleSheet.create({ screens: { flex: 1 } })
