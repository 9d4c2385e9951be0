import type en from '../en/reports'
import type { InArabic } from '../inArabic'

export default {
  errors: { export_busy: 'هناك ملفات أخرى قيد التنزيل. حاولي بعد دقيقة.' },
} satisfies InArabic<typeof en>
