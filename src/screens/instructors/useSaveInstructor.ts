import type { Input } from '@nabda/core/contract'
import { useState } from 'react'
import type { PortraitChoice } from '../../components/instructors/InputPortrait'
import {
  useCreateInstructorMutation,
  useEditInstructorMutation,
  useRemoveInstructorPhotoMutation,
  useSetInstructorPhotoMutation,
} from '../../redux/instructors/endpoints'

type Save = (body: Input<'createInstructor'>['body'], portrait: PortraitChoice) => Promise<void>

/** Saves her profile, then her photo. If the photo is refused, trying again does not add her twice. */
export function useSaveInstructor(knownId: string | undefined): Save {
  const [savedId, setSavedId] = useState(knownId)
  const [create] = useCreateInstructorMutation()
  const [edit] = useEditInstructorMutation()
  const [setPhoto] = useSetInstructorPhotoMutation()
  const [removePhoto] = useRemoveInstructorPhotoMutation()
  return async (body, portrait) => {
    const saving = savedId ? edit({ params: { id: savedId }, body }) : create({ body })
    const { id } = await saving.unwrap()
    setSavedId(id)
    if (portrait) await setPhoto({ params: { id }, file: portrait }).unwrap()
    if (portrait === null) await removePhoto({ params: { id } }).unwrap()
  }
}
