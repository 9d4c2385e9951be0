import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../common/Button'
import SheetConfirm from '../common/SheetConfirm'
import Text from '../common/Text'

type Props = {
  label: string
  question: string
  message: string
  /** Disables the button, and is shown below it. */
  disabledReason?: string
  onConfirm: () => Promise<void>
}

/** Removes a room or an instructor, after confirmation. */
export default function ButtonRetire({
  label,
  question,
  message,
  disabledReason,
  onConfirm,
}: Props): ReactElement {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <Button
        small
        variant="danger"
        label={label}
        disabled={disabledReason !== undefined}
        onPress={() => setIsConfirming(true)}
      />
      {disabledReason ? (
        <Text variant="caption" color="quiet" align="center">
          {disabledReason}
        </Text>
      ) : null}
      <SheetConfirm
        danger
        visible={isConfirming}
        title={question}
        message={message}
        confirmLabel={t('common.remove')}
        onConfirm={onConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
