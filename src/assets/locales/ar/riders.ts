import type en from '../en/riders'
import type { InArabic } from '../inArabic'

export default {
  errors: {},
} satisfies InArabic<typeof en>
