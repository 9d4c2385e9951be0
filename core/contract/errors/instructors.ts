export const instructorErrors = {
  photo_unreadable: [400, 'The photo must be a JPEG, PNG or WebP of at most 50 megapixels'],
  account_already_linked: [409, 'That account belongs to another instructor'],
  instructor_has_classes: [409, 'The instructor has coming classes'],
} as const
