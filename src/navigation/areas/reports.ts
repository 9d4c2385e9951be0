import type { Screens } from '../../global/routes'
import Reports from '../../screens/reports/Reports'
import StaffLog from '../../screens/reports/StaffLog'

export type ReportsParams = {
  Reports: undefined
  StaffLog: undefined
}

export const reportsScreens: Screens<ReportsParams> = { Reports, StaffLog }
