import type { Screens } from '../../global/routes'
import Instructors from '../../screens/instructors/Instructors'

export type InstructorsParams = {
  Instructors: undefined
}

export const instructorsScreens: Screens<InstructorsParams> = { Instructors }
