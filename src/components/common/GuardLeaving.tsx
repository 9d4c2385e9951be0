import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import PromptDiscard from './PromptDiscard'
import Sheet from './Sheet'

type Props = { when: boolean }

/** Catches every way off a screen: the header's arrow, the swipe and Android's back button. */
export default function GuardLeaving({ when }: Props): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [held, setHeld] = useState<NavigationAction | null>(null)
  usePreventRemove(when, ({ data }) => setHeld(data.action))

  function discard(): void {
    setHeld(null)
    if (held) navigation.dispatch(held)
  }

  return (
    <Sheet visible={held !== null} title={t('common.unsaved.title')} onClose={() => setHeld(null)}>
      <PromptDiscard onKeep={() => setHeld(null)} onDiscard={discard} />
    </Sheet>
  )
}
