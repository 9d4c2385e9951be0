import type en from '../en/classes'
import type { InArabic } from '../inArabic'
import room from './classesRoom'

export default {
  room,
  errors: {},
} satisfies InArabic<typeof en>
