import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useNow } from '../../global/hooks/useNow'
import Button from '../common/Button'

type Props = { onResend: () => Promise<void> }

const WAIT_SECONDS = 30

/** Waits a little first, since the last code is most likely still on its way. */
export default function ButtonResend({ onResend }: Props): ReactElement {
  const { t } = useTranslation()
  const now = useNow(1000)
  const [sentAt, setSentAt] = useState(now)
  const left = WAIT_SECONDS - Math.abs(Math.round((now - sentAt) / 1000))
  const time = `0:${String(left).padStart(2, '0')}`
  return (
    <Button
      small
      needsNetwork
      variant="plain"
      disabled={left > 0}
      label={left > 0 ? t('signIn.code.resendIn', { time }) : t('signIn.code.resend')}
      onPress={() => onResend().then(() => setSentAt(now))}
    />
  )
}
