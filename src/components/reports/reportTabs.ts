export const REPORT_TABS = ['overview', 'classes', 'sales', 'riders'] as const
export type ReportTab = (typeof REPORT_TABS)[number]
