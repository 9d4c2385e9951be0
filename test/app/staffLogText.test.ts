import { staffAction } from '@nabda/core/contract/studio/staffActions'
import type { StaffLogEntry } from '@nabda/core/contract/studio/staffLog'
import { expect, test } from 'vitest'
import { describeLogEntry } from '../../src/components/reports/describeLogEntry'
import { createFormat } from '../../src/global/format'
import { createI18n } from '../../src/global/i18n'

const ENUM_SUBJECTS = { role_set: 'staff', data_exported: 'ledger' }

function renderEntry(language: 'en' | 'ar', fields: Partial<StaffLogEntry>) {
  const { t } = createI18n(language)
  const entry = {
    rider: { id: 'id', name: language === 'en' ? 'Noor' : 'نور' },
    subject: ENUM_SUBJECTS[fields.action] ?? 'Maya',
    subjectAr: 'مايا',
    amount: 3,
    ...fields,
  }
  return describeLogEntry(entry as StaffLogEntry, t, createFormat(language, t))
}

test.each(staffAction.options)('%s is a plain English sentence', (action) => {
  expect(renderEntry('en', { action })).toMatch(/^[A-Z][a-z]+ [A-Za-z\d ,'-]+$/)
})

test.each(staffAction.options)('%s is a plain Arabic sentence', (action) => {
  expect(renderEntry('ar', { action })).toMatch(/^[\u0600-\u06ff\d ]+$/)
})

test.each([
  [{ action: 'credits_adjusted', amount: 1 }, 'Gave Noor 1 credit'],
  [{ action: 'credits_adjusted', amount: -2 }, 'Took 2 credits from Noor'],
  [{ action: 'role_set', subject: 'rider' }, 'Took Noor off the team'],
  [{ action: 'dates_closed', amount: 0 }, 'Closed dates that had no classes'],
  [{ action: 'rider_reseated', amount: 7 }, 'Moved Noor to bike 7'],
] as const)('renders %j', (fields, expected) => {
  expect(renderEntry('en', fields)).toBe(expected)
})

test('uses the Arabic dual form', () => {
  expect(renderEntry('ar', { action: 'credits_adjusted', amount: -2 })).toBe(
    'خصمت رصيدين من محفظة نور',
  )
})
