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

type Props = { form: ClassForm; types: ClassType[]; isDurationFixed?: boolean }

const TEXT_FIELDS = ['type', 'typeAr', 'description', 'descriptionAr'] as const

/** Selecting an existing type fills in its texts, which stay collapsed while they match it. */
export default function FieldsClassType({ form, types, isDurationFixed }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { control } = form
  const values = useWatch({ control })
  const { errors } = useFormState({ control })
  const [isExpanded, setIsExpanded] = useState(types.length === 0)
  const matchingType = types.find((classType) =>
    TEXT_FIELDS.every((field) => classType[field] === values[field]),
  )
  const isCustomType = values.type !== '' && !matchingType

  function selectType(name: string): void {
    const classType = types.find(({ type }) => type === name)
    if (!classType) return
    const options = { shouldDirty: true, shouldValidate: true }
    for (const field of TEXT_FIELDS) form.setValue(field, classType[field], options)
    if (!isDurationFixed) form.setValue('durationMin', classType.durationMin, options)
  }

  return (
    <>
      {types.length > 0 && (
        <InputSelect
          look="chips"
          label={t('schedule.form.earlierTypes')}
          options={types.map((known) => ({ value: known.type, label: format.pick(known, 'type') }))}
          value={matchingType?.type}
          onChange={selectType}
        />
      )}
      <FieldText
        control={control}
        name="type"
        kind="name"
        label={t('schedule.form.type')}
        placeholder={t('schedule.form.typeExample')}
      />
      {isExpanded || isCustomType || TEXT_FIELDS.some((field) => errors[field]) ? (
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
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  )
}
