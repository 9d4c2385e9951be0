import { instructorFields } from '@nabda/core/contract/studio/instructors'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import type { ZodForm } from '../../global/hooks/useZodForm'
import FieldText from '../common/FieldText'
import SectionTitle from '../common/SectionTitle'

type Props = {
  control: ZodForm<z.input<typeof instructorFields>, z.output<typeof instructorFields>>['control']
}

export default function FieldsInstructor({ control }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <FieldText
        control={control}
        name="name"
        kind="name"
        label={t('instructors.form.name')}
        hint={t('instructors.form.nameHint')}
      />
      <FieldText
        multiline
        control={control}
        name="bio"
        direction="ltr"
        label={t('instructors.form.bio')}
      />
      <FieldText
        control={control}
        name="nameAr"
        kind="arabic"
        label={t('instructors.form.nameAr')}
      />
      <FieldText
        multiline
        control={control}
        name="bioAr"
        kind="arabic"
        label={t('instructors.form.bioAr')}
      />
      <SectionTitle title={t('instructors.form.account')} />
      <FieldText
        nullable
        control={control}
        name="email"
        kind="email"
        autoComplete="off"
        label={t('instructors.form.email')}
        hint={t('instructors.form.emailHint')}
      />
    </>
  )
}
