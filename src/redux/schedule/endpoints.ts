import { api } from '../api/api'
import { read, write } from '../api/endpoints'

/** Staff ride too, so her own timetable, bookings and wallet may change with the rest. */
export const changesStudio = {
  tags: [
    'Setup',
    'Schedule',
    'Rooms',
    'Instructors',
    'Roster',
    'Riders',
    'Classes',
    'BikeMap',
    'Bookings',
    'Wallet',
  ],
} as const

const scheduleApi = api.injectEndpoints({
  endpoints: (build) => ({
    readOpeningProgress: read(build, 'readOpeningProgress', {
      tags: ['Setup', 'Products', 'Studio'],
    }),
    readSchedule: read(build, 'readSchedule', { tags: ['Schedule'] }),
    readScheduledClass: read(build, 'readScheduledClass', { tags: ['Schedule'] }),
    listClassTypes: read(build, 'listClassTypes', { tags: ['Setup'] }),
    createClass: write(build, 'createClass', changesStudio),
    editClass: write(build, 'editClass', changesStudio),
    cancelClass: write(build, 'cancelClass', changesStudio),
    publishSeries: write(build, 'publishSeries', changesStudio),
    copyWeek: write(build, 'copyWeek', changesStudio),
    swapInstructor: write(build, 'swapInstructor', changesStudio),
    closeDates: write(build, 'closeDates', changesStudio),
    reopenDates: write(build, 'reopenDates', { tags: ['Schedule'] }),
    previewEditClass: read(build, 'previewEditClass'),
    previewCancelClass: read(build, 'previewCancelClass'),
    previewPublishSeries: read(build, 'previewPublishSeries'),
    previewCopyWeek: read(build, 'previewCopyWeek'),
    previewSwapInstructor: read(build, 'previewSwapInstructor'),
    previewCloseDates: read(build, 'previewCloseDates'),
  }),
})

export const {
  useReadOpeningProgressQuery,
  useReadScheduleQuery,
  useReadScheduledClassQuery,
  useListClassTypesQuery,
  useCreateClassMutation,
  useEditClassMutation,
  useCancelClassMutation,
  usePublishSeriesMutation,
  useCopyWeekMutation,
  useSwapInstructorMutation,
  useCloseDatesMutation,
  useReopenDatesMutation,
  useLazyPreviewEditClassQuery,
  usePreviewEditClassQuery,
  usePreviewCancelClassQuery,
  usePreviewPublishSeriesQuery,
  usePreviewCopyWeekQuery,
  usePreviewSwapInstructorQuery,
  usePreviewCloseDatesQuery,
} = scheduleApi
