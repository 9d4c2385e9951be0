import type { ParsedInput, Reply } from '@nabda/core/contract'
import type { OpeningProgress, ScheduledClass } from '@nabda/core/contract/studio/schedule'
import type { Call } from '../../context'
import {
  readClassTypes,
  readClosedDays,
  readOpeningProgress,
  readScheduledClass,
  readScheduledClasses,
} from './queries'

export function showOpeningProgress({ db }: Call): Promise<OpeningProgress> {
  return readOpeningProgress(db)
}

export async function showSchedule(
  { db }: Call,
  { query }: ParsedInput<'readSchedule'>,
): Promise<Reply<'readSchedule'>> {
  const [classes, closedDays] = await Promise.all([
    readScheduledClasses(db, query),
    readClosedDays(db, query),
  ])
  return { classes, closedDays }
}

export function showClass(
  { db }: Call,
  { params }: ParsedInput<'readScheduledClass'>,
): Promise<ScheduledClass> {
  return readScheduledClass(db, params.id)
}

export async function listClassTypes({ db }: Call): Promise<Reply<'listClassTypes'>> {
  return { types: await readClassTypes(db) }
}
