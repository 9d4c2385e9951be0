import type { Language } from '../contract/account'

const names: Record<string, Record<Language, string>> = {
  app_store: { en: 'App Store', ar: 'App Store' },
  google_play: { en: 'Google Play', ar: 'Google Play' },
  cash: { en: 'Cash', ar: 'نقدًا' },
  card_terminal: { en: 'Card terminal', ar: 'جهاز البطاقات' },
  transfer: { en: 'Bank transfer', ar: 'تحويل بنكي' },
}

const inTheApp = { en: 'In the app', ar: 'عبر التطبيق' }

/** How an order was paid. */
export function providerName(provider: string, language: Language): string {
  return (names[provider] ?? inTheApp)[language]
}
