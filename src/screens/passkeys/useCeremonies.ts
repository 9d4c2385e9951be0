import type { Assertion, Attestation } from '@nabda/core/contract/passkeys'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../global/hooks/useServices'
import { useToast } from '../../global/hooks/useToast'
import type { WebAuthnJson } from '../../global/services/phone'
import { useAppDispatch } from '../../redux/hooks'
import {
  useAddPasskeyMutation,
  useBeginPasskeyMutation,
  useBeginPasskeySignInMutation,
  useVerifyPasskeyMutation,
} from '../../redux/passkeys/endpoints'
import { signedIn } from '../../redux/session/slice'

/** Each resolves to false if she backs out. The server checks what the phone made. */
export function useCeremonies(): Record<'add' | 'signIn', () => Promise<boolean>> {
  const dispatch = useAppDispatch()
  const { passkeys } = useServices()
  const { t } = useTranslation()
  const toast = useToast()
  const [beginPasskey] = useBeginPasskeyMutation()
  const [addPasskey] = useAddPasskeyMutation()
  const [beginSignIn] = useBeginPasskeySignInMutation()
  const [verifyPasskey] = useVerifyPasskeyMutation()

  async function askPhone(
    to: 'create' | 'get',
    options: WebAuthnJson,
  ): Promise<WebAuthnJson | null> {
    try {
      return await passkeys[to](options)
    } catch {
      toast.warn(t(`passkeys.failed.${to}`))
      return null
    }
  }

  return {
    async add() {
      const made = await askPhone('create', (await beginPasskey().unwrap()).options)
      if (made) await addPasskey({ body: made as Attestation }).unwrap()
      return made !== null
    },
    async signIn() {
      const signed = await askPhone('get', (await beginSignIn().unwrap()).options)
      if (signed) dispatch(signedIn(await verifyPasskey({ body: signed as Assertion }).unwrap()))
      return signed !== null
    },
  }
}
