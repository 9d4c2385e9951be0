import type { StudioDate } from '@nabda/core/rules/time'
import type { Screens } from '../../global/routes'
import ClassEditor from '../../screens/schedule/ClassEditor'
import Schedule from '../../screens/schedule/Schedule'

export type ScheduleParams = {
  Schedule: { date: StudioDate } | undefined
  /** Edits `classId`. Otherwise adds a class, on `date` or like the class `likeId`. */
  ClassEditor: { classId?: string; likeId?: string; date?: StudioDate } | undefined
}

export const scheduleScreens: Screens<ScheduleParams> = { Schedule, ClassEditor }
