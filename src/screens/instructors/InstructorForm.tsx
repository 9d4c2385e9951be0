import { type Instructor, instructorFields } from '@nabda/core/contract/studio/instructors'
import { type ReactElement, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Button from '../../components/common/Button'
import GuardUnsaved from '../../components/common/GuardUnsaved'
import Screen from '../../components/common/Screen'
import FieldsInstructor from '../../components/instructors/FieldsInstructor'
import InputPortrait, { type PortraitChoice } from '../../components/instructors/InputPortrait'
import ButtonRetire from '../../components/studio/ButtonRetire'
import { useCloseScreen } from '../../global/hooks/useAppNavigation'
import { useFormat } from '../../global/hooks/useFormat'
import { useToast } from '../../global/hooks/useToast'
import { useZodForm } from '../../global/hooks/useZodForm'
import { useRetireInstructorMutation } from '../../redux/instructors/endpoints'
import { useSaveInstructor } from './useSaveInstructor'

type Props = { instructor?: Instructor }

export default function InstructorForm({ instructor }: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const closeScreen = useCloseScreen()
  const toast = useToast()
  const {
    name = '',
    nameAr = '',
    bio = '',
    bioAr = '',
    email = null,
    photoUrl = null,
  } = instructor ?? {}
  const form = useZodForm(instructorFields, { name, nameAr, bio, bioAr, email })
  const typedName = useWatch({ control: form.control, name: 'name' })
  const [portrait, setPortrait] = useState<PortraitChoice>()
  const save = useSaveInstructor(instructor?.id)
  const [retire, retiring] = useRetireInstructorMutation()
  const isLeaving = form.formState.isSubmitting || retiring.isLoading || retiring.isSuccess

  function leave(news: string): void {
    toast.show(news)
    closeScreen()
  }

  const submit = form.submit(async (body) => {
    await save(body, portrait)
    leave(t('common.saved'))
  })

  return (
    <Screen
      title={t(instructor ? 'instructors.edit' : 'instructors.new')}
      footer={<Button needsNetwork label={t('common.save')} onPress={submit} />}>
      <InputPortrait name={typedName} photoUrl={photoUrl} value={portrait} onChange={setPortrait} />
      <FieldsInstructor control={form.control} />
      {instructor && (
        <ButtonRetire
          label={t('instructors.remove.action')}
          question={t('studio.removeQuestion', { name: format.pick(instructor, 'name') })}
          message={t('instructors.remove.message')}
          disabledReason={
            instructor.comingClasses > 0
              ? t('instructors.errors.instructor_has_classes')
              : undefined
          }
          onConfirm={async () => {
            await retire({ params: { id: instructor.id } }).unwrap()
            leave(t('instructors.remove.done'))
          }}
        />
      )}
      <GuardUnsaved when={(form.unsaved || portrait !== undefined) && !isLeaving} />
    </Screen>
  )
}
