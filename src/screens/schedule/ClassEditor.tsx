import { skipToken } from '@reduxjs/toolkit/query'
import Bike from 'lucide-react-native/icons/bike'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Screen from '../../components/common/Screen'
import StateEmpty from '../../components/common/StateEmpty'
import type { ScreenProps } from '../../global/routes'
import { useListInstructorsQuery } from '../../redux/instructors/endpoints'
import { useListRoomsQuery } from '../../redux/rooms/endpoints'
import { useListClassTypesQuery, useReadScheduledClassQuery } from '../../redux/schedule/endpoints'
import ScreenAwaiting from '../studio/ScreenAwaiting'
import { useFirstFresh } from '../studio/useFirstFresh'
import ClassEditorNew from './ClassEditorNew'
import ClassEditorOld from './ClassEditorOld'

/** Loads what the class form needs, then hands over to the form for a new class or an old one. */
export default function ClassEditor({
  navigation,
  route,
}: ScreenProps<'ClassEditor'>): ReactElement {
  const { classId, likeId, date } = route.params ?? {}
  const { t } = useTranslation()
  const id = classId ?? likeId
  const session = useReadScheduledClassQuery(id ? { params: { id } } : skipToken)
  const rooms = useListRoomsQuery()
  const instructors = useListInstructorsQuery()
  const types = useListClassTypesQuery()
  const loaded = useFirstFresh(session)
  const title = t(classId ? 'schedule.actions.edit' : 'schedule.newClass')

  if (!rooms.data || !instructors.data || !types.data || (id && !loaded)) {
    const failed = [session, rooms, instructors, types].filter((query) => query.error)
    const refetch = (): unknown => Promise.all(failed.map((query) => query.refetch()))
    return <ScreenAwaiting title={title} query={{ error: failed[0]?.error, refetch }} />
  }

  const choices = { ...rooms.data, ...instructors.data, ...types.data }
  if (classId && loaded) return <ClassEditorOld choices={choices} session={loaded} />
  if (choices.rooms.length > 0 && choices.instructors.length > 0) {
    return <ClassEditorNew choices={choices} like={loaded} date={date} />
  }
  const needsRoom = choices.rooms.length === 0
  return (
    <Screen title={title}>
      <StateEmpty
        icon={needsRoom ? Bike : MicVocal}
        title={t(needsRoom ? 'schedule.needsRoom' : 'schedule.needsInstructor')}
        action={{
          label: t(needsRoom ? 'rooms.add' : 'instructors.add'),
          onPress: () => navigation.navigate(needsRoom ? 'RoomNew' : 'InstructorEditor'),
        }}
      />
    </Screen>
  )
}
