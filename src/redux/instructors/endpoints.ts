import { api } from '../api/api'
import { read, write } from '../api/endpoints'
import { upload } from '../api/fileEndpoints'
import { changesStudio } from '../schedule/endpoints'

const instructorsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listInstructors: read(build, 'listInstructors', { tags: ['Instructors'] }),
    createInstructor: write(build, 'createInstructor', changesStudio),
    editInstructor: write(build, 'editInstructor', changesStudio),
    retireInstructor: write(build, 'retireInstructor', changesStudio),
    setInstructorPhoto: upload(build, 'setInstructorPhoto', changesStudio),
    removeInstructorPhoto: write(build, 'removeInstructorPhoto', changesStudio),
  }),
})

export const {
  useListInstructorsQuery,
  useCreateInstructorMutation,
  useEditInstructorMutation,
  useRetireInstructorMutation,
  useSetInstructorPhotoMutation,
  useRemoveInstructorPhotoMutation,
} = instructorsApi
