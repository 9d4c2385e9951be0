import type { ClassType } from '@nabda/core/contract/studio/schedule'
import Languages from 'lucide-react-native/icons/languages'
import { type ReactElement, useState } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../global/hooks/useFormat'
import Button from '../common/Button'
import FieldText from '../common/FieldText'
import InputSelect from '../common/InputSelect'
import type { ClassForm } from './classForm'

type Props = { form: ClassForm; types: ClassType[] }

const typeFields = ['type', 'typeAr', 'description', 'descriptionAr', 'durationMin'] as const

/** Choosing an earlier type fills in its texts and length, which then stay folded away. */
export default function FieldsClassType({ form, types }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { control } = form
  const name = useWatch({ control, name: 'type' })
  const { errors } = useFormState({ control })
  const [unfolded, setUnfolded] = useState(types.length === 0)
  const isNewType = name !== '' && !types.some(({ type }) => type === name)

  function choose(chosen: string): void {
    const known = types.find(({ type }) => type === chosen)
    if (!known) return
    for (const field of typeFields) {
      form.setValue(field, known[field], { shouldDirty: true, shouldValidate: true })
    }
  }

  return (
    <>
      {types.length > 0 && (
        <InputSelect
          look="chips"
          label={t('schedule.form.earlierTypes')}
          options={types.map((known) => ({ value: known.type, label: format.pick(known, 'type') }))}
          value={name}
          onChange={choose}
        />
      )}
      <FieldText
        control={control}
        name="type"
        kind="name"
        label={t('schedule.form.type')}
        placeholder={t('schedule.form.typeExample')}
      />
      {unfolded || isNewType || typeFields.some((field) => errors[field]) ? (
        <>
          <FieldText
            multiline
            control={control}
            name="description"
            direction="ltr"
            label={t('schedule.form.description')}
          />
          <FieldText
            control={control}
            name="typeAr"
            kind="arabic"
            label={t('schedule.form.typeAr')}
          />
          <FieldText
            multiline
            control={control}
            name="descriptionAr"
            kind="arabic"
            label={t('schedule.form.descriptionAr')}
          />
        </>
      ) : (
        <Button
          small
          variant="grey"
          icon={Languages}
          label={t('schedule.form.unfold')}
          onPress={() => setUnfolded(true)}
        />
      )}
    </>
  )
}
