import type { scheduleRoutes } from '@nabda/core/contract/studio/schedule'
import type { Area } from '../../area'
import { cancelClass, closeDates, reopenDates } from './cancel'
import { committing, previewing } from './change'
import { editClass, swapInstructor } from './edit'
import { listClassTypes, showClass, showOpeningProgress, showSchedule } from './overview'
import { copyWeek, createClass, publishSeries } from './publish'

export const scheduleArea: Area<typeof scheduleRoutes> = {
  handlers: {
    readOpeningProgress: showOpeningProgress,
    readSchedule: showSchedule,
    readScheduledClass: showClass,
    listClassTypes,
    createClass: committing(createClass),
    editClass: committing(editClass),
    previewEditClass: previewing(editClass),
    cancelClass: committing(cancelClass),
    previewCancelClass: previewing(cancelClass),
    publishSeries: committing(publishSeries),
    previewPublishSeries: previewing(publishSeries),
    copyWeek: committing(copyWeek),
    previewCopyWeek: previewing(copyWeek),
    swapInstructor: committing(swapInstructor),
    previewSwapInstructor: previewing(swapInstructor),
    closeDates: committing(closeDates),
    previewCloseDates: previewing(closeDates),
    reopenDates: committing(reopenDates),
  },
  constraints: { classes_one_per_room: 'room_busy', classes_one_per_instructor: 'instructor_busy' },
}
