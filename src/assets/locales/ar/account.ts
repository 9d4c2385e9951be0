import type en from '../en/account'
import type { InArabic } from '../inArabic'

export default {
  errors: {},
} satisfies InArabic<typeof en>
