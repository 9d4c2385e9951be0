export type ImportTables = {
  importRuns: { id: string; processedCount: number; totalCount: number; updatedAt: Date }
}
