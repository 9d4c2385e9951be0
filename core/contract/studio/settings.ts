import { z } from 'zod'
import { parsePhone } from '../../rules/typing'
import { studioInfo, waiver } from '../account'
import { line, optionalLine, problem, prose, typed, wholeNumber } from '../fields'
import { route } from '../route'

const MAX_DOCUMENT_LENGTH = 20_000

export const bookingSettingRanges = {
  cancelWindowHours: [0, 168],
  bookingOpensDays: [1, 60],
  maxUpcomingBookings: [1, 50],
} as const

export const bookingSettingFields = z.object({
  cancelWindowHours: wholeNumber(...bookingSettingRanges.cancelWindowHours),
  bookingOpensDays: wholeNumber(...bookingSettingRanges.bookingOpensDays),
  maxUpcomingBookings: wholeNumber(...bookingSettingRanges.maxUpcomingBookings),
})

export const studioDetailFields = z.object({
  name: line(60),
  nameAr: optionalLine(60),
  address: prose(300),
  addressAr: prose(300),
  phone: typed.transform((text) => text && parsePhone(text)).pipe(z.string(problem('bad_phone'))),
})

export const firstVisitFields = z.object({ text: prose(2000), textAr: prose(2000) })

export const documentFields = z.object({
  text: prose(MAX_DOCUMENT_LENGTH).min(1, problem('required')),
  textAr: prose(MAX_DOCUMENT_LENGTH),
})

const settingChanges = z
  .object({
    ...bookingSettingFields.shape,
    ...studioDetailFields.shape,
    firstVisitNotes: firstVisitFields.shape.text,
    firstVisitNotesAr: firstVisitFields.shape.textAr,
    privacyText: documentFields.shape.text,
    privacyTextAr: documentFields.shape.textAr,
  })
  .partial()

export const settingsRoutes = {
  changeSettings: route({
    method: 'PATCH',
    path: '/staff/settings',
    access: 'staff',
    summary: "Change the booking settings, the studio's details or its texts",
    body: settingChanges,
    reply: studioInfo,
  }),
  publishWaiver: route({
    method: 'POST',
    path: '/staff/waivers',
    access: 'staff',
    summary: 'Publish a new waiver, which every rider must accept before her next booking',
    body: documentFields.extend({
      replaces: wholeNumber(1, 1_000_000).describe('The version that staff started from'),
    }),
    reply: waiver,
    creates: true,
    errors: ['waiver_outdated', 'waiver_unchanged'],
  }),
}
