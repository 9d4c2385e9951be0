import type en from '../en/settings'
import type { InArabic } from '../inArabic'

export default {
  errors: {},
} satisfies InArabic<typeof en>
