import type { Screens } from '../../global/routes'
import BikeMap from '../../screens/classes/BikeMap'
import ClassDetail from '../../screens/classes/ClassDetail'

export type ClassesParams = {
  ClassDetail: { classId: string; moveBookingId?: string }
  BikeMap: { classId: string; bikeId?: string; nearFriendId?: string; moveBookingId?: string }
}

export const classesScreens: Screens<ClassesParams> = { ClassDetail, BikeMap }
