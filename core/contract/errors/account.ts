export const accountErrors = {
  dob_locked: [403, 'Only the studio can change a date of birth'],
  waiver_outdated: [409, 'There is a newer waiver'],
  last_staff: [409, 'The studio must keep one staff account'],
} as const
