import type { Screens } from '../../global/routes'
import ClassEditor from '../../screens/schedule/ClassEditor'
import Schedule from '../../screens/schedule/Schedule'

export type ScheduleParams = {
  Schedule: undefined
  ClassEditor: { classId?: string } | undefined
}

export const scheduleScreens: Screens<ScheduleParams> = { Schedule, ClassEditor }
