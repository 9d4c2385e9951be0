import { oneTimeCode } from '@nabda/core/contract/fields'
import { type ReactElement, useEffect, useEffectEvent } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { z } from 'zod'
import Button from '../../components/common/Button'
import FieldText from '../../components/common/FieldText'
import OnDark from '../../components/common/OnDark'
import Screen from '../../components/common/Screen'
import Text from '../../components/common/Text'
import TextMarked from '../../components/common/TextMarked'
import ButtonResend from '../../components/signIn/ButtonResend'
import { useLanguage } from '../../global/hooks/useLanguage'
import { useToast } from '../../global/hooks/useToast'
import { useZodForm } from '../../global/hooks/useZodForm'
import type { ScreenProps } from '../../global/routes'
import { fontsByLanguage } from '../../global/theme/typography'
import { useAppDispatch } from '../../redux/hooks'
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../redux/session/endpoints'
import { signedIn } from '../../redux/session/slice'

const codeForm = z.object({ code: oneTimeCode })

export default function SignInCode({ navigation, route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params
  const { t } = useTranslation()
  const { language } = useLanguage()
  const toast = useToast()
  const dispatch = useAppDispatch()
  const [requestCode] = useRequestCodeMutation()
  const [verifyCode] = useVerifyCodeMutation()
  const form = useZodForm(codeForm, { code: '' })
  const verify = form.submit(async ({ code }) => {
    dispatch(signedIn(await verifyCode({ body: { email, code, language } }).unwrap()))
  })

  // The sixth digit signs her in, whether typed, pasted or filled in by the phone.
  const complete = oneTimeCode.safeParse(useWatch({ control: form.control, name: 'code' })).data
  const onComplete = useEffectEvent(verify)
  useEffect(() => {
    if (complete) void onComplete()
  }, [complete])

  async function resend(): Promise<void> {
    await requestCode({ body: { email, language } }).unwrap()
    form.reset()
    toast.show(t('signIn.code.resent'))
  }

  return (
    <OnDark>
      <Screen>
        <Text role="heading" variant="headline">
          {t('signIn.code.title')}
        </Text>
        <TextMarked color="quiet">{t('signIn.code.sentTo', { email })}</TextMarked>
        <FieldText
          autoFocus
          control={form.control}
          name="code"
          kind="number"
          label={t('signIn.code.label')}
          hint={t('signIn.code.hint')}
          placeholder="••••••"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          style={styles.code}
        />
        <Button
          needsNetwork
          label={t('signIn.code.submit')}
          busy={form.formState.isSubmitting}
          onPress={verify}
        />
        <View>
          <ButtonResend onResend={resend} />
          <Button
            small
            variant="plain"
            label={t('signIn.code.changeAddress')}
            onPress={() => navigation.goBack()}
          />
        </View>
      </Screen>
    </OnDark>
  )
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fontsByLanguage.en.title,
    fontSize: 26,
    letterSpacing: 8,
    minHeight: 60,
    textAlign: 'center',
  },
})
