import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import { useOnline } from '../../global/hooks/useOnline'
import { useServices } from '../../global/hooks/useServices'
import { useCeremonies } from './useCeremonies'

export default function ButtonPasskeySignIn(): ReactElement | null {
  const { t } = useTranslation()
  const { passkeys } = useServices()
  const { signIn } = useCeremonies()
  const online = useOnline()
  if (!passkeys.isSupported()) return null
  return (
    <Button
      variant="outlined"
      icon={KeyRound}
      label={t('passkeys.use')}
      disabled={!online}
      onPress={signIn}
    />
  )
}
