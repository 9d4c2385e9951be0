import type en from '../en/instructors'
import type { InArabic } from '../inArabic'

export default {
  errors: {},
} satisfies InArabic<typeof en>
