import { email } from '@nabda/core/contract/fields'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { z } from 'zod'
import Button from '../../components/common/Button'
import ButtonLanguage from '../../components/common/ButtonLanguage'
import FieldText from '../../components/common/FieldText'
import Inline from '../../components/common/Inline'
import Note from '../../components/common/Note'
import Text from '../../components/common/Text'
import FrameWelcome from '../../components/signIn/FrameWelcome'
import { useLanguage } from '../../global/hooks/useLanguage'
import { useZodForm } from '../../global/hooks/useZodForm'
import type { ScreenProps } from '../../global/routes'
import { useAppSelector } from '../../redux/hooks'
import { useRequestCodeMutation } from '../../redux/session/endpoints'
import ButtonPasskeySignIn from '../passkeys/ButtonPasskeySignIn'

const addressForm = z.object({ email })

export default function Welcome({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation()
  const { language } = useLanguage()
  const expired = useAppSelector((state) => state.session.expired)
  const [requestCode] = useRequestCodeMutation()
  const form = useZodForm(addressForm, { email: '' })
  const send = form.submit(async (address) => {
    await requestCode({ body: { ...address, language } }).unwrap()
    navigation.navigate('SignInCode', address)
  })
  return (
    <FrameWelcome>
      {expired ? (
        <Note tone="warning" text={t('signIn.expired')} />
      ) : (
        <Text variant="headline">{t('signIn.promise')}</Text>
      )}
      <FieldText
        control={form.control}
        name="email"
        kind="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailExample')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => void send()}
      />
      <Button
        needsNetwork
        label={t('signIn.sendCode')}
        busy={form.formState.isSubmitting}
        onPress={send}
        style={styles.send}
      />
      <ButtonPasskeySignIn />
      <Inline style={styles.links}>
        <ButtonLanguage />
        <Button
          small
          variant="plain"
          label={t('signIn.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Inline>
    </FrameWelcome>
  )
}

const styles = StyleSheet.create({ send: { marginTop: 8 }, links: { justifyContent: 'center' } })
