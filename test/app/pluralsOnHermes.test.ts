import { expect, test } from 'vitest'

test('Arabic plurals are right on an engine without Intl.PluralRules', async () => {
  expect(Reflect.deleteProperty(Intl, 'PluralRules')).toBe(true)
  const { createI18n } = await import('../../src/global/i18n')

  const { t } = createI18n('ar')

  expect([0, 1, 2, 3, 11, 100, 103].map((count) => t('common.credits', { count }))).toEqual([
    'لا أرصدة',
    'رصيد واحد',
    'رصيدان',
    '3 أرصدة',
    '11 رصيدًا',
    '100 رصيد',
    '103 أرصدة',
  ])
})
