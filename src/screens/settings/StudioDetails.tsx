import { studioDetailFields } from '@nabda/core/contract/studio/settings'
import { formatPhone } from '@nabda/core/format/text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import FieldText from '../../components/common/FieldText'
import ScreenForm from '../../components/settings/ScreenForm'
import { useZodForm } from '../../global/hooks/useZodForm'
import type { ScreenProps } from '../../global/routes'
import { useChangeSettingsMutation } from '../../redux/settings/endpoints'

export default function StudioDetails({ route }: ScreenProps<'StudioDetails'>): ReactElement {
  const { studio } = route.params
  const { t } = useTranslation()
  const [changeSettings] = useChangeSettingsMutation()
  const form = useZodForm(studioDetailFields, { ...studio, phone: formatPhone(studio.phone, 'en') })
  const { control } = form
  return (
    <ScreenForm
      title={t('settings.details.title')}
      form={form}
      onSave={(body) => changeSettings({ body }).unwrap()}>
      <FieldText control={control} name="name" kind="name" label={t('settings.details.name')} />
      <FieldText
        control={control}
        name="nameAr"
        kind="arabic"
        label={t('settings.details.nameAr')}
      />
      <FieldText control={control} name="phone" kind="phone" label={t('signIn.profile.phone')} />
      <FieldText
        multiline
        control={control}
        name="address"
        direction="ltr"
        label={t('settings.details.address')}
      />
      <FieldText
        multiline
        control={control}
        name="addressAr"
        kind="arabic"
        label={t('settings.details.addressAr')}
        hint={t('settings.arabicHint')}
      />
    </ScreenForm>
  )
}
