import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import GuardUnsaved from '../../components/common/GuardUnsaved'
import Screen from '../../components/common/Screen'
import FieldsProfile from '../../components/signIn/FieldsProfile'
import { useProfileForm } from '../../components/signIn/useProfileForm'
import { useUser } from '../../redux/session/useUser'
import { useSaveAndLeave } from './useSaveAndLeave'

export default function EditProfile(): ReactElement {
  const { t } = useTranslation()
  const form = useProfileForm(useUser(), { isDobEditable: false })
  const saveAndLeave = useSaveAndLeave()
  const save = form.submit(({ firstName, lastName, phone, emergencyContact }) =>
    saveAndLeave({ firstName, lastName, phone, emergencyContact }),
  )
  return (
    <Screen
      title={t('account.profile')}
      footer={<Button needsNetwork label={t('common.save')} onPress={save} />}>
      <FieldsProfile form={form} />
      <GuardUnsaved when={form.unsaved} />
    </Screen>
  )
}
