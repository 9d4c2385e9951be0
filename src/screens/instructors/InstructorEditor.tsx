import { skipToken } from '@reduxjs/toolkit/query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScreenProps } from '../../global/routes'
import { useListInstructorsQuery } from '../../redux/instructors/endpoints'
import ScreenAwaiting from '../studio/ScreenAwaiting'
import { useFirstFresh } from '../studio/useFirstFresh'
import InstructorForm from './InstructorForm'

export default function InstructorEditor({ route }: ScreenProps<'InstructorEditor'>): ReactElement {
  const { t } = useTranslation()
  const id = route.params?.instructorId
  const query = useListInstructorsQuery(id ? undefined : skipToken)
  const loaded = useFirstFresh(query)
  const instructor = loaded?.instructors.find((each) => each.id === id)
  if (id && !instructor) {
    return <ScreenAwaiting title={t('instructors.edit')} query={query} isGone={Boolean(loaded)} />
  }
  return <InstructorForm instructor={instructor} />
}
