import { bikeFitFields } from '@nabda/core/contract/account'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import FieldsBikeFit from '../../components/account/FieldsBikeFit'
import Button from '../../components/common/Button'
import FieldCheckbox from '../../components/common/FieldCheckbox'
import FieldText from '../../components/common/FieldText'
import GuardUnsaved from '../../components/common/GuardUnsaved'
import Screen from '../../components/common/Screen'
import SectionTitle from '../../components/common/SectionTitle'
import Text from '../../components/common/Text'
import { useZodForm } from '../../global/hooks/useZodForm'
import { useUser } from '../../redux/session/useUser'
import { useSaveAndLeave } from './useSaveAndLeave'

// The field's hint gives way to its error, so the error names the range too.
const fitForm = bikeFitFields.extend({
  shoeSize: z
    .custom<z.input<typeof bikeFitFields>['shoeSize']>(
      (size) => bikeFitFields.shape.shoeSize.safeParse(size).success,
      'account.fit.badShoeSize',
    )
    .pipe(bikeFitFields.shape.shoeSize),
})

export default function BikeFit(): ReactElement {
  const { t } = useTranslation()
  const form = useZodForm(fitForm, bikeFitFields.parse(useUser()))
  const save = form.submit(useSaveAndLeave())
  const { control } = form
  return (
    <Screen
      title={t('account.fit.title')}
      footer={<Button needsNetwork label={t('common.save')} onPress={save} />}>
      <Text color="quiet">{t('account.fit.lead')}</Text>
      <SectionTitle title={t('account.fit.shoes')} />
      <FieldText
        nullable
        control={control}
        name="shoeSize"
        kind="number"
        label={t('account.fit.shoeSize')}
        hint={t('account.fit.shoeHint')}
      />
      <FieldCheckbox control={control} name="ownShoes" label={t('account.fit.ownShoes')} />
      <SectionTitle title={t('account.fit.bike')} />
      <FieldsBikeFit control={control} hint={t('account.fit.markHint')} />
      <GuardUnsaved when={form.unsaved} />
    </Screen>
  )
}
