import { riderCorrections, type RiderRecord } from '@nabda/core/contract/studio/riders'
import { formatPhone } from '@nabda/core/format/text'
import { studioDateOf } from '@nabda/core/rules/time'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import FieldsBikeFit from '../../components/account/FieldsBikeFit'
import FieldCheckbox from '../../components/common/FieldCheckbox'
import FieldDateTime from '../../components/common/FieldDateTime'
import FieldText from '../../components/common/FieldText'
import SectionTitle from '../../components/common/SectionTitle'
import ScreenForm from '../../components/settings/ScreenForm'
import { useNow } from '../../global/hooks/useNow'
import { useZodForm } from '../../global/hooks/useZodForm'
import type { ScreenProps } from '../../global/routes'
import { useCorrectRiderMutation } from '../../redux/riders/endpoints'

const DETAILS = ['firstName', 'lastName', 'phone', 'emergencyContact'] as const

type Corrections = z.input<typeof riderCorrections>

/** A detail that `rider` has never had may be left empty. An existing one is required. */
function omitMissingDetails(values: Corrections, rider: RiderRecord): Corrections {
  const corrections = { ...values }
  for (const name of DETAILS) {
    if (rider[name] === null && values[name] === '') corrections[name] = undefined
  }
  return corrections
}

export default function RiderEditor({ route }: ScreenProps<'RiderEditor'>): ReactElement {
  const { rider } = route.params
  const { t } = useTranslation()
  const today = studioDateOf(useNow())
  const [correctRider] = useCorrectRiderMutation()
  const schema = z.preprocess(
    (values: Corrections) => omitMissingDetails(values, rider),
    riderCorrections,
  )
  const form = useZodForm(schema, {
    ...rider,
    firstName: rider.firstName ?? undefined,
    lastName: rider.lastName ?? undefined,
    phone: rider.phone ? formatPhone(rider.phone, 'en') : undefined,
    dob: rider.dob ?? undefined,
    emergencyContact: rider.emergencyContact ?? undefined,
  })
  const { control } = form
  return (
    <ScreenForm
      title={t('riders.edit')}
      form={form}
      onSave={(body) => correctRider({ params: { id: rider.id }, body }).unwrap()}>
      {DETAILS.map((name) => (
        <FieldText
          key={name}
          control={control}
          name={name}
          kind={name === 'phone' ? 'phone' : 'name'}
          label={t(`signIn.profile.${name}`)}
          autoComplete="off"
        />
      ))}
      <FieldDateTime
        control={control}
        name="dob"
        mode="date"
        max={today}
        label={t('signIn.profile.dob')}
      />
      <SectionTitle title={t('riders.fit.title')} />
      <FieldCheckbox control={control} name="ownShoes" label={t('riders.fit.ownShoes')} />
      <FieldText
        nullable
        control={control}
        name="shoeSize"
        kind="number"
        label={t('account.fit.shoeSize')}
      />
      <FieldsBikeFit control={control} />
    </ScreenForm>
  )
}
