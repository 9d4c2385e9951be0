import type { instructorRoutes } from '@nabda/core/contract/studio/instructors'
import type { Area } from '../../area'
import { readPhoto, removeInstructorPhoto, setInstructorPhoto } from './photos'
import { createInstructor, editInstructor, listInstructors, retireInstructor } from './profiles'

export const instructorArea: Area<typeof instructorRoutes> = {
  handlers: {
    listInstructors,
    createInstructor,
    editInstructor,
    retireInstructor,
    setInstructorPhoto,
    removeInstructorPhoto,
    readPhoto,
  },
  constraints: { instructors_user_id_key: 'account_already_linked' },
}
