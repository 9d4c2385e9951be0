import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import Inline from '../../components/common/Inline'
import Screen from '../../components/common/Screen'
import Text from '../../components/common/Text'
import FieldsProfile from '../../components/signIn/FieldsProfile'
import { useProfileForm } from '../../components/signIn/useProfileForm'
import { useSignOutMutation, useUpdateMeMutation } from '../../redux/session/endpoints'
import { useUser } from '../../redux/session/useUser'

export default function ProfileSetup(): ReactElement {
  const { t } = useTranslation()
  const user = useUser()
  const form = useProfileForm(user)
  const [updateMe] = useUpdateMeMutation()
  const [signOut] = useSignOutMutation()
  const save = form.submit((body) => updateMe({ body }).unwrap())
  return (
    <Screen
      title={t('signIn.profile.title')}
      hero={
        <>
          <Text variant="headline">{t('signIn.profile.welcome')}</Text>
          <Text variant="small" color="quiet">
            {t('signIn.profile.why')}
          </Text>
        </>
      }
      footer={<Button needsNetwork label={t('common.continue')} onPress={save} />}>
      <FieldsProfile firstTime form={form} />
      <Inline spread>
        <Text variant="caption" color="quiet">
          {t('signIn.profile.signedInAs', { email: user.email })}
        </Text>
        <Button
          small
          variant="plain"
          label={t('signIn.signOut')}
          onPress={() => signOut({ everywhere: false }).unwrap()}
        />
      </Inline>
    </Screen>
  )
}
