import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import SheetConfirm from '../common/SheetConfirm'

type Props = { label: string; question: string; message: string; onConfirm: () => Promise<void> }

/** Removes a room or an instructor, after asking. */
export default function ButtonRetire({ label, question, message, onConfirm }: Props): ReactElement {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  return (
    <>
      <Button small variant="danger" label={label} onPress={() => setAsking(true)} />
      <SheetConfirm
        danger
        visible={asking}
        title={question}
        message={message}
        confirmLabel={t('common.remove')}
        onConfirm={onConfirm}
        onClose={() => setAsking(false)}
      />
    </>
  )
}
