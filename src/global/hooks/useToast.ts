import { createContext, useContext, useMemo } from 'react'
import { isApiError, isDropped } from '../apiError'
import { useErrorText } from './useErrorText'
import { useServices } from './useServices'

export type ToastMessage = { text: string; kind: 'done' | 'problem' }

export const ToastContext = createContext<(message: ToastMessage) => void>(() => undefined)

type Toaster = {
  show: (text: string) => void
  warn: (text: string) => void
  /** Words a failure, and reports it if it is a fault of the app's. */
  error: (error: unknown) => void
}

export function useToast(): Toaster {
  const present = useContext(ToastContext)
  const errorText = useErrorText()
  const { crashReports } = useServices()
  return useMemo(
    () => ({
      show: (text) => present({ text, kind: 'done' }),
      warn: (text) => present({ text, kind: 'problem' }),
      error: (error) => {
        if (isDropped(error)) return
        if (!isApiError(error)) crashReports.record(error)
        present({ text: errorText(error), kind: 'problem' })
      },
    }),
    [crashReports, errorText, present],
  )
}
