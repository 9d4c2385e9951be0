import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from './Button'
import Text from './Text'

type Props = { onKeep: () => void; onDiscard: () => void }

export default function PromptDiscard({ onKeep, onDiscard }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <Text>{t('common.unsaved.message')}</Text>
      <Button label={t('common.unsaved.keep')} onPress={onKeep} />
      <Button variant="danger" label={t('common.unsaved.discard')} onPress={onDiscard} />
    </>
  )
}
