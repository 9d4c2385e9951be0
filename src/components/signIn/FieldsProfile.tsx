import { addStudioDays, studioDateOf } from '@nabda/core/rules/time'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import { useNow } from '../../global/hooks/useNow'
import FieldCheckbox from '../common/FieldCheckbox'
import FieldDateTime from '../common/FieldDateTime'
import FieldText from '../common/FieldText'
import InputFrame from '../common/InputFrame'
import Text from '../common/Text'
import type { ProfileForm } from './useProfileForm'

type Props = {
  form: ProfileForm
  /** The first time, she also gives her date of birth and her confirmation. */
  firstTime?: boolean
}

const TYPICAL_AGE_DAYS = 25 * 365

export default function FieldsProfile({ form, firstTime }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const today = studioDateOf(useNow())
  const { control } = form
  return (
    <>
      <FieldText
        control={control}
        name="firstName"
        kind="name"
        label={t('signIn.profile.firstName')}
        autoComplete="given-name"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('lastName')}
      />
      <FieldText
        control={control}
        name="lastName"
        kind="name"
        label={t('signIn.profile.lastName')}
        autoComplete="family-name"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FieldText
        control={control}
        name="phone"
        kind="phone"
        label={t('signIn.profile.phone')}
        hint={t('signIn.profile.phoneHint')}
        autoComplete="tel"
      />
      {firstTime ? (
        <FieldDateTime
          control={control}
          name="dob"
          mode="date"
          label={t('signIn.profile.dob')}
          hint={t('signIn.profile.dobHint')}
          max={today}
          startAt={addStudioDays(today, -TYPICAL_AGE_DAYS)}
        />
      ) : (
        <InputFrame label={t('signIn.profile.dob')} hint={t('signIn.profile.dobLocked')}>
          <Text color="quiet">{format.date(form.getValues('dob'))}</Text>
        </InputFrame>
      )}
      <FieldText
        control={control}
        name="emergencyContact"
        kind="name"
        label={t('signIn.profile.emergencyContact')}
        hint={t('signIn.profile.emergencyHint')}
        autoComplete="off"
      />
      {firstTime && (
        <FieldCheckbox
          control={control}
          name="womanConfirmed"
          label={t('signIn.profile.womanConfirmed')}
        />
      )}
    </>
  )
}
