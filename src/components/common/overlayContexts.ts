import { createContext } from 'react'

/** A sheet calls this while it is open, and gets the way to say that it has closed. */
export const CoverContext = createContext<(sheetId: string) => () => void>(() => () => undefined)

export const TopSheetContext = createContext<string | undefined>(undefined)

/** Inside a sheet: tells it whether closing would lose something. */
export const SheetUnsavedContext = createContext<((unsaved: boolean) => void) | null>(null)
