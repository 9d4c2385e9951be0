import { documentFields, firstVisitFields } from '@nabda/core/contract/studio/settings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Note from '../../components/common/Note'
import FieldsDocument from '../../components/settings/FieldsDocument'
import ScreenForm from '../../components/settings/ScreenForm'
import { useZodForm } from '../../global/hooks/useZodForm'
import type { ScreenProps } from '../../global/routes'
import { useChangeSettingsMutation } from '../../redux/settings/endpoints'

export default function StudioText({ route }: ScreenProps<'StudioText'>): ReactElement {
  const { studio, field } = route.params
  const fieldAr = `${field}Ar` as const
  const { t } = useTranslation()
  const [changeSettings] = useChangeSettingsMutation()
  const form = useZodForm(field === 'privacyText' ? documentFields : firstVisitFields, {
    text: studio[field],
    textAr: studio[fieldAr],
  })
  return (
    <ScreenForm
      title={t(`settings.${field}.title`)}
      form={form}
      onSave={({ text, textAr }) =>
        changeSettings({ body: { [field]: text, [fieldAr]: textAr } }).unwrap()
      }>
      <Note text={t(`settings.${field}.note`)} />
      <FieldsDocument control={form.control} />
    </ScreenForm>
  )
}
