import { z } from 'zod'
import { email, id, line, optionalLine, prose } from '../fields'
import { route } from '../route'

export const MAX_PHOTO_BYTES = 8 * 1024 * 1024

export const instructorFields = z.object({
  name: line(60),
  nameAr: optionalLine(60).optional(),
  bio: prose(1000).optional(),
  bioAr: prose(1000).optional(),
  email: email.nullish().describe('Links her account and gives it the role. Null unlinks it'),
})

const instructor = z
  .object({
    id,
    userId: id.nullable(),
    email: z.string().nullable(),
    name: z.string(),
    nameAr: z.string(),
    bio: z.string(),
    bioAr: z.string(),
    photoUrl: z.string().nullable().describe('A path on this server'),
    comingClasses: z.int(),
  })
  .meta({ id: 'Instructor' })
export type Instructor = z.infer<typeof instructor>

export const instructorRoutes = {
  listInstructors: route({
    method: 'GET',
    path: '/staff/instructors',
    access: 'staff',
    summary: 'The instructors',
    reply: z.object({ instructors: z.array(instructor) }),
  }),
  createInstructor: route({
    method: 'POST',
    path: '/staff/instructors',
    access: 'staff',
    summary: 'Add an instructor',
    body: instructorFields,
    reply: instructor,
    creates: true,
    errors: ['account_already_linked'],
  }),
  editInstructor: route({
    method: 'PATCH',
    path: '/staff/instructors/:id',
    access: 'staff',
    summary: 'Edit an instructor',
    body: instructorFields.partial(),
    reply: instructor,
    errors: ['account_already_linked'],
  }),
  retireInstructor: route({
    method: 'DELETE',
    path: '/staff/instructors/:id',
    access: 'staff',
    summary: 'Retire an instructor who has no coming class. Past classes keep her name',
    errors: ['instructor_has_classes'],
  }),
  setInstructorPhoto: route({
    method: 'PUT',
    path: '/staff/instructors/:id/photo',
    access: 'staff',
    summary: 'Replace her photo: up to 8 MB and 50 megapixels',
    upload: { mediaTypes: ['image/jpeg', 'image/png', 'image/webp'], maxBytes: MAX_PHOTO_BYTES },
    reply: instructor,
    errors: ['photo_unreadable'],
  }),
  removeInstructorPhoto: route({
    method: 'DELETE',
    path: '/staff/instructors/:id/photo',
    access: 'staff',
    summary: 'Remove her photo',
    reply: instructor,
  }),
  readPhoto: route({
    method: 'GET',
    path: '/photos/:id',
    access: 'public',
    summary: "An instructor's photo. Its random address is given only to those signed in",
    download: 'image/jpeg',
  }),
}
