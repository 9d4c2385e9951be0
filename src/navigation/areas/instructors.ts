import type { Screens } from '../../global/routes'
import InstructorEditor from '../../screens/instructors/InstructorEditor'
import Instructors from '../../screens/instructors/Instructors'

export type InstructorsParams = {
  Instructors: undefined
  InstructorEditor: { instructorId: string } | undefined
}

export const instructorsScreens: Screens<InstructorsParams> = { Instructors, InstructorEditor }
