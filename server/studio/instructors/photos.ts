import type { ParsedInput } from '@nabda/core/contract'
import { urlOf } from '@nabda/core/contract/route'
import { type Instructor, instructorRoutes } from '@nabda/core/contract/studio/instructors'
import sharp from 'sharp'
import type { Download } from '../../area'
import type { Call, PublicCall } from '../../context'
import type { Db } from '../../db/tables'
import { found, Refusal } from '../../refusal'
import { commit, timetableLocks } from '../schedule/change'
import { logStaffAction } from '../staffLog'
import { readInstructor } from './queries'

const MAX_PIXELS = 50_000_000
const PORTRAIT_SIDE = 512
const FORMATS = ['jpeg', 'png', 'webp']

/** An upright, square JPEG. sharp leaves out all metadata, such as where a photo was taken. */
export async function toPortrait(photo: Uint8Array): Promise<Buffer> {
  try {
    const image = sharp(photo, { autoOrient: true, limitInputPixels: MAX_PIXELS })
    // The media type is only a claim, and sharp would as readily draw an SVG.
    if (!FORMATS.includes((await image.metadata()).format)) throw new Error('Not a photo')
    return await image
      .resize(PORTRAIT_SIDE, PORTRAIT_SIDE, { position: sharp.strategy.attention })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer()
  } catch {
    throw new Refusal('photo_unreadable')
  }
}

/** Replaces or removes her photo. The old one's address stops working. */
export async function storePortrait(
  db: Db,
  instructorId: string,
  jpeg: Buffer | null,
): Promise<void> {
  await db.deleteFrom('instructorPhotos').where('instructorId', '=', instructorId).execute()
  const params =
    jpeg &&
    (await db
      .insertInto('instructorPhotos')
      .values({ instructorId, jpeg })
      .returning('id')
      .executeTakeFirstOrThrow())
  const photoUrl = params && urlOf(instructorRoutes.readPhoto, { params })
  await db.updateTable('instructors').set({ photoUrl }).where('id', '=', instructorId).execute()
}

function changePortrait(call: Call, id: string, jpeg: Buffer | null): Promise<Instructor> {
  return commit(call, {
    locks: timetableLocks(),
    apply: async (unit) => {
      const { name } = await readInstructor(unit, id)
      await storePortrait(unit.db, id, jpeg)
      await logStaffAction(unit, call.actor.id, 'instructor_saved', { subject: name })
      return readInstructor(unit, id)
    },
  })
}

export async function setInstructorPhoto(
  call: Call,
  { params, body }: ParsedInput<'setInstructorPhoto'>,
): Promise<Instructor> {
  return changePortrait(call, params.id, await toPortrait(body))
}

export function removeInstructorPhoto(
  call: Call,
  { params }: ParsedInput<'removeInstructorPhoto'>,
): Promise<Instructor> {
  return changePortrait(call, params.id, null)
}

export async function readPhoto(
  { db }: PublicCall,
  { params }: ParsedInput<'readPhoto'>,
): Promise<Download> {
  const photo = db.selectFrom('instructorPhotos').select('jpeg').where('id', '=', params.id)
  const { jpeg } = found(await photo.executeTakeFirst())
  // Private, so that no shared cache keeps a photo that she has had removed.
  return { content: jpeg, cacheControl: 'private, max-age=31536000, immutable' }
}
