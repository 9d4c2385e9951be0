import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import Button from './Button'
import Sheet from './Sheet'
import TextMarked from './TextMarked'

type Props = {
  visible: boolean
  title: string
  /** What will happen. `<b>…</b>` is bold. */
  message?: string
  confirmLabel: string
  cancelLabel?: string
  /** Close the sheet in here once it has worked. If it rejects, the toast says why. */
  onConfirm: () => unknown
  onClose: () => void
  /** It loses something, so the safe choice comes first and is the solid one. */
  danger?: boolean
  needsNetwork?: boolean
  disabled?: boolean
  children?: ReactNode
}

export default function SheetConfirm(props: Props): ReactElement {
  const {
    message,
    confirmLabel,
    cancelLabel,
    onConfirm,
    danger,
    needsNetwork = true,
    disabled,
    children,
    ...sheet
  } = props
  const { t } = useTranslation()
  const cancel = (
    <Button
      variant={danger ? 'solid' : 'outlined'}
      label={cancelLabel ?? t('common.notNow')}
      onPress={sheet.onClose}
    />
  )
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {danger && cancel}
          <Button
            variant={danger ? 'danger' : 'solid'}
            label={confirmLabel}
            disabled={disabled}
            needsNetwork={needsNetwork}
            onPress={onConfirm}
          />
          {!danger && cancel}
        </>
      }>
      {message ? <TextMarked>{message}</TextMarked> : null}
      {children}
    </Sheet>
  )
}
