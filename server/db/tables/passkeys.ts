export type PasskeyTables = Record<never, never>
