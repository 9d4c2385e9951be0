import type en from '../en/classes'
import type { InArabic } from '../inArabic'

export default {
  errors: {},
} satisfies InArabic<typeof en>
