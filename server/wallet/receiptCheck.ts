export type ReceiptChecks = Record<never, never>
