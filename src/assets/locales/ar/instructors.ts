import type en from '../en/instructors'
import type { InArabic } from '../inArabic'

export default {
  add: 'إضافة مدرّبة',
  new: 'مدرّبة جديدة',
  edit: 'المدرّبة',
  empty: 'لا مدرّبات بعد',
  unlinked: 'غير مرتبطة بحساب',
  comingClasses_zero: 'لا حصص قادمة',
  comingClasses_one: 'حصة قادمة واحدة',
  comingClasses_two: 'حصتان قادمتان',
  comingClasses_few: '{{count}} حصص قادمة',
  comingClasses_many: '{{count}} حصة قادمة',
  comingClasses_other: '{{count}} حصة قادمة',
  form: {
    name: 'الاسم بالإنجليزية',
    nameHint: 'كما ستراه المتدرّبات في الجدول.',
    bio: 'النبذة بالإنجليزية',
    nameAr: 'الاسم بالعربية',
    bioAr: 'النبذة بالعربية',
    account: 'حسابها',
    email: 'البريد الإلكتروني (اختياري)',
    emailHint: 'عندما تسجّل الدخول بهذا البريد ترى حصصها وكشوف حضورها، ويمكنها تعديل قوائم التشغيل.',
  },
  photo: {
    add: 'إضافة صورة',
    change: 'تغيير الصورة',
    remove: 'إزالة الصورة',
    tooLarge: 'حجم الصورة أكبر من 8 ميغابايت. اختاري صورة أصغر.',
  },
  remove: {
    action: 'إزالة هذه المدرّبة',
    message: 'تُحذف صورتها ولن ترى كشوف الحضور بصفتها مدرّبة. يبقى اسمها في الحصص السابقة والتقارير.',
    done: 'تمت إزالة المدرّبة',
  },
  errors: {
    photo_unreadable: 'تعذّر استخدام الصورة. اختاري صورة JPEG أو PNG أو WebP لا تتجاوز 50 ميغابكسل.',
    account_already_linked: 'هذا البريد الإلكتروني مرتبط بمدرّبة أخرى.',
    instructor_has_classes: 'لديها حصص قادمة. أسنديها إلى غيرها أو ألغيها أولًا.',
  },
} satisfies InArabic<typeof en>
