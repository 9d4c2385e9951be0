import { type ReactElement, type ReactNode, useContext, useEffect, useId, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native'
import Modal from 'react-native-modal'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLayout } from '../../global/hooks/useLayout'
import { useReducedMotion } from '../../global/hooks/useReducedMotion'
import { CoverContext, SheetUnsavedContext, TopSheetContext } from './overlayContexts'
import PromptDiscard from './PromptDiscard'
import SheetPanel from './SheetPanel'

export type SheetProps = {
  visible: boolean
  title: string
  onClose: () => void
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode
  /** No margins, for rows that run from edge to edge. */
  flush?: boolean
  children: ReactNode
}

type Props = SheetProps & { onHidden: () => void }

/** A sheet's backdrop and movement, and its question before typed text is lost. */
export default function SheetLayer({ visible, onClose, onHidden, ...panel }: Props): ReactElement {
  const { t } = useTranslation()
  const id = useId()
  const cover = useContext(CoverContext)
  const onTop = useContext(TopSheetContext) === id
  const { width, height } = useLayout()
  const { top } = useSafeAreaInsets()
  // To react-native-modal, 0 means its default.
  const duration = useReducedMotion() ? 1 : 240
  const [unsaved, setUnsaved] = useState(false)
  const [asking, setAsking] = useState(false)

  function requestClose(): void {
    Keyboard.dismiss()
    if (unsaved) setAsking(!asking)
    else onClose()
  }

  useEffect(() => {
    if (!visible) return undefined
    return cover(id)
  }, [cover, id, visible])

  return (
    <Modal
      coverScreen={false}
      isVisible={visible}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropOpacity={0.55}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={styles.backdrop}
        />
      }
      deviceHeight={height}
      deviceWidth={width}
      onBackButtonPress={requestClose}
      onModalHide={onHidden}
      style={styles.modal}>
      <KeyboardAvoidingView
        aria-hidden={!onTop}
        behavior="padding"
        style={[styles.place, !visible && styles.leaving, { paddingTop: top + 12 }]}>
        <SheetUnsavedContext value={setUnsaved}>
          <SheetPanel {...panel} hidden={asking} onClose={requestClose} />
        </SheetUnsavedContext>
        {asking && (
          <SheetPanel title={t('common.unsaved.title')} onClose={() => setAsking(false)}>
            <PromptDiscard onKeep={() => setAsking(false)} onDiscard={onClose} />
          </SheetPanel>
        )}
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'black', flex: 1 },
  modal: { margin: 0 },
  place: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  leaving: { pointerEvents: 'none' },
})
