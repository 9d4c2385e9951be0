import { addMillis, MINUTE, toIso } from '@nabda/core/rules/time'
import type { DateTimeInputProps } from '../services/phone'

type Mode = DateTimeInputProps['mode']

// The pickers take and give a Date in the phone's zone. Our values have no zone.

export function toPickerDate(mode: Mode, value: string, timeOfDay = '12:00'): Date {
  return new Date(mode === 'date' ? `${value}T${timeOfDay}:00` : `2026-01-15T${value}:00`)
}

export function fromPickerDate(mode: Mode, date: Date): string {
  const wallClock = toIso(addMillis(date, -date.getTimezoneOffset() * MINUTE))
  return mode === 'date' ? wallClock.slice(0, 10) : wallClock.slice(11, 16)
}
