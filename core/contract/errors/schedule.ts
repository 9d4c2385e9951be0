export const scheduleErrors = {
  room_busy: [409, 'The room has another class at that time'],
  instructor_busy: [409, 'The instructor has another class at that time'],
} as const
