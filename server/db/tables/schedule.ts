import type { ClassSummary } from '@nabda/core/contract/classes'
import type { BikeFeature, Marker } from '@nabda/core/rules/room'
import type { Generated, JSONColumnType } from 'kysely'

export type ScheduleTables = {
  rooms: {
    id: Generated<string>
    name: string
    cols: number
    rows: number
    markers: JSONColumnType<Marker[]>
    revision: Generated<number>
    retiredAt: Date | null
  }
  bikes: {
    id: Generated<string>
    roomId: string
    number: number
    x: number
    y: number
    feature: Generated<BikeFeature>
    inService: Generated<boolean>
    outUntil: Date | null
    retiredAt: Date | null
  }
  instructors: {
    id: Generated<string>
    userId: string | null
    name: string
    nameAr: Generated<string>
    bio: Generated<string>
    bioAr: Generated<string>
    photoUrl: string | null
    retiredAt: Date | null
  }
  instructorPhotos: { id: Generated<string>; instructorId: string; jpeg: Buffer }
  closedDays: { date: string }
  classes: {
    id: Generated<string>
    roomId: string
    instructorId: string
    type: string
    typeAr: Generated<string>
    description: Generated<string>
    descriptionAr: Generated<string>
    startsAt: Date
    durationMin: number
    endsAt: Date
    playlistTitle: Generated<string>
    playlistTags: Generated<string[]>
    status: Generated<ClassSummary['status']>
    finalCapacity: number | null
  }
}
