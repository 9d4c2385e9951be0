import { bookingSettingFields, bookingSettingRanges } from '@nabda/core/contract/studio/settings'
import { Fragment, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import FieldText from '../../components/common/FieldText'
import SectionTitle from '../../components/common/SectionTitle'
import ScreenForm from '../../components/settings/ScreenForm'
import { useZodForm } from '../../global/hooks/useZodForm'
import type { ScreenProps } from '../../global/routes'
import { useChangeSettingsMutation } from '../../redux/settings/endpoints'

export default function BookingRules({ route }: ScreenProps<'BookingRules'>): ReactElement {
  const { t } = useTranslation()
  const [changeSettings] = useChangeSettingsMutation()
  const form = useZodForm(bookingSettingFields, route.params.studio)
  return (
    <ScreenForm
      title={t('settings.rules.title')}
      form={form}
      onSave={(body) => changeSettings({ body }).unwrap()}>
      {bookingSettingFields.keyof().options.map((name) => {
        const [min, max] = bookingSettingRanges[name]
        return (
          <Fragment key={name}>
            <SectionTitle title={t(`settings.rules.${name}.title`)} />
            <FieldText
              control={form.control}
              name={name}
              kind="number"
              label={t(`settings.rules.${name}.label`, { min, max })}
              hint={t(`settings.rules.${name}.hint`)}
            />
          </Fragment>
        )
      })}
    </ScreenForm>
  )
}
