type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other'

type WithAllForms<Key> = Key extends `${infer Stem}_${PluralForm}` ? `${Stem}_${PluralForm}` : Key

/** The same keys as the English, with all six forms of each plural. */
export type InArabic<English> = {
  [Key in keyof English as WithAllForms<Key>]: English[Key] extends string
    ? string
    : InArabic<English[Key]>
}
