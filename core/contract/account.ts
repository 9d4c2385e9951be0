import { z } from 'zod'
import { cleanTyped } from '../rules/typing'
import { placedBike, roomPlan } from './classes'
import { id, line, optionalLine, phone, studioDate, timestamp, wholeNumber } from './fields'
import { route } from './route'

export const role = z.enum(['rider', 'staff', 'instructor'])
export type Role = z.infer<typeof role>

export const language = z.enum(['en', 'ar'])
export type Language = z.infer<typeof language>

export const user = z
  .object({
    id,
    role,
    email: z.string(),
    firstName: z.string().nullable(),
    lastName: z.string().nullable(),
    phone: z.string().nullable(),
    dob: z.iso.date().nullable(),
    emergencyContact: z.string().nullable(),
    womanConfirmed: z.boolean(),
    waiverAcceptedAt: timestamp.nullable(),
    waiverVersion: z.int().nullable(),
    waiverCurrent: z.boolean(),
    trialUsed: z.boolean(),
    friendCode: z.string(),
    shareBookings: z.boolean(),
    language,
    favouriteBikeIds: z.array(id).describe('Best first'),
    ownShoes: z.boolean(),
    shoeSize: z.int().nullable(),
    saddleHeight: z.string(),
    saddleDistance: z.string(),
    handlebarHeight: z.string(),
    createdAt: timestamp,
  })
  .meta({ id: 'User' })
export type User = z.infer<typeof user>

export const profileFields = z.object({
  firstName: line(60),
  lastName: line(60),
  phone,
  dob: studioDate,
  emergencyContact: line(160),
  womanConfirmed: z.boolean(),
})

// Bikes mark their posts with numbers or with letters.
const postMark = optionalLine(8).overwrite(cleanTyped)

export const bikeFitFields = z.object({
  ownShoes: z.boolean(),
  shoeSize: wholeNumber(33, 47).nullable(),
  saddleHeight: postMark,
  saddleDistance: postMark,
  handlebarHeight: postMark,
})

export const MOST_FAVOURITES = 20

const userChanges = z
  .object({
    ...profileFields.shape,
    ...bikeFitFields.shape,
    shareBookings: z.boolean(),
    language,
    favouriteBikeIds: z.array(id).max(MOST_FAVOURITES),
  })
  .partial()
export type UserChanges = z.output<typeof userChanges>

export const waiver = z
  .object({ version: z.int(), text: z.string(), textAr: z.string() })
  .meta({ id: 'Waiver' })
export type Waiver = z.infer<typeof waiver>

export const studioInfo = z
  .object({
    name: z.string(),
    nameAr: z.string(),
    address: z.string(),
    addressAr: z.string(),
    phone: z.string(),
    firstVisitNotes: z.string(),
    firstVisitNotesAr: z.string(),
    privacyText: z.string(),
    privacyTextAr: z.string(),
    cancelWindowHours: z.int(),
    bookingOpensDays: z.int(),
    maxUpcomingBookings: z.int(),
  })
  .meta({ id: 'StudioInfo' })
export type StudioInfo = z.infer<typeof studioInfo>

const roomWithBikes = roomPlan.extend({ bikes: z.array(placedBike) })
export type RoomWithBikes = z.infer<typeof roomWithBikes>

const deletionCost = z.object({
  credits: z.int().describe('Her balance once her future bookings are refunded'),
  returnedCredits: z.int().describe('The part of `credits` that those bookings return'),
  membershipEndsAt: timestamp.nullable(),
  bookings: z.int(),
  waitlists: z.int(),
  hasPendingOrder: z.boolean().describe('A store may still charge her after the deletion'),
  isLastStaff: z.boolean(),
})
export type DeletionCost = z.infer<typeof deletionCost>

export const accountRoutes = {
  readMe: route({
    method: 'GET',
    path: '/me',
    access: 'rider',
    summary: 'Her account',
    reply: user,
  }),
  updateMe: route({
    method: 'PATCH',
    path: '/me',
    access: 'rider',
    summary: 'Change her profile and preferences',
    body: userChanges,
    reply: user,
    errors: ['dob_locked'],
  }),
  listBikeChoices: route({
    method: 'GET',
    path: '/rooms',
    access: 'rider',
    summary: 'The bikes that she can choose favourites from',
    reply: z.object({ rooms: z.array(roomWithBikes) }),
  }),
  readDeletionCost: route({
    method: 'GET',
    path: '/me/deletion',
    access: 'rider',
    summary: 'What she would lose by deleting her account',
    reply: deletionCost,
  }),
  deleteMe: route({
    method: 'DELETE',
    path: '/me',
    access: 'rider',
    summary: 'Delete her account. Orders and the ledger stay, anonymised',
    errors: ['last_staff'],
  }),
  exportMyData: route({
    method: 'GET',
    path: '/me/export',
    access: 'rider',
    summary: 'A copy of her data',
    download: 'application/json',
  }),
  readAcceptedWaiver: route({
    method: 'GET',
    path: '/me/waiver',
    access: 'rider',
    summary: 'The version of the waiver that she accepted last',
    reply: z.object({ accepted: waiver.extend({ acceptedAt: timestamp }).nullable() }),
  }),
  readWaiver: route({
    method: 'GET',
    path: '/waiver',
    access: 'public',
    summary: 'The current waiver',
    reply: waiver,
  }),
  acceptWaiver: route({
    method: 'POST',
    path: '/me/waiver',
    access: 'rider',
    summary: 'Accept the current waiver',
    body: z.object({ version: wholeNumber(1, 1_000_000) }),
    reply: user,
    errors: ['waiver_outdated'],
  }),
  readStudioInfo: route({
    method: 'GET',
    path: '/studio',
    access: 'public',
    summary: "The studio's details, privacy text and booking settings",
    reply: studioInfo,
  }),
}
