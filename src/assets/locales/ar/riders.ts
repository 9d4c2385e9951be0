import type en from '../en/riders'
import type { InArabic } from '../inArabic'

export default {
  title: 'المتدرّبات',
  search: 'الاسم أو البريد أو الهاتف',
  groups: { all: 'الكل', team: 'الفريق', deactivated: 'حسابات موقوفة' },
  noMatch: {
    title: 'لا نتائج',
    message:
      'جرّبي جزءًا من اسمها، أو كتابته بالعربية أو الإنجليزية، أو آخر أرقام هاتفها. إن كانت جديدة فاطلبي منها التسجيل في نبضة من هاتفها.',
  },
  noneDeactivated: { title: 'لا حسابات موقوفة', message: 'يظهر هنا كل حساب توقفينه.' },
  deleted: 'حساب محذوف',
  member: 'عضوة',
  memberUntil: 'عضوة حتى {{date}}',
  trialUnused: 'لم تستخدم الحصة التجريبية',
  panes: { profile: 'الملف', bookings: 'الحجوزات', credits: 'الأرصدة' },
  edit: 'تعديل الملف',
  call: 'الاتصال بها',
  callEmergencyContact: 'الاتصال برقم الطوارئ الخاص بها',
  cannotCall: 'لا يمكن إجراء مكالمات من هذا الجهاز.',
  notGiven: 'غير مذكور',
  joined: 'انضمت في {{date}}',
  figures: {
    credits: 'الأرصدة',
    member: 'نهاية العضوية',
    upcoming: 'حجوزات قادمة',
    rides: 'الجولات',
  },
  waiver: {
    current: 'قبلته في {{date}}',
    outdated: 'قبلت نسخة أقدم في {{date}}',
    never: 'لم تقبله بعد',
  },
  fit: {
    title: 'الحذاء وإعدادات الدراجة',
    ownShoes: 'حذاؤها الخاص',
    shoes: 'حذاء\u00a0{{size}}',
    saddle: 'مقعد\u00a0{{mark}}',
    bars: 'مقود\u00a0{{mark}}',
  },
  bookings: {
    upcoming: 'القادمة',
    past: 'السابقة',
    none: 'لم تحجز بعد',
    noneDetail: 'تظهر هنا حجوزاتها وقوائم انتظارها.',
  },
  book: 'حجز حصة',
  sell: 'بيع جولات',
  orders: 'المشتريات والاسترداد',
  ledger: 'سجل الأرصدة',
  reason: 'السبب',
  adjust: {
    title: 'تعديل الأرصدة',
    balance: 'عدد أرصدتها {{balance}}',
    deduct: 'خصم',
    amount: 'العدد',
    expiresOn: 'آخر يوم لاستخدامها',
    from: 'الخصم من',
    earliest: 'الأقرب انتهاءً',
    lot: '{{credits}}، حتى {{date}}',
    reasonHint: 'يظهر لها السبب في محفظتها.',
    confirm: { add: 'إضافة الأرصدة', deduct: 'خصم الأرصدة' },
    done: 'أصبح عدد أرصدتها {{balance}}.',
  },
  role: 'الصلاحية',
  roles: {
    rider: { name: 'متدرّبة', can: 'تحجز وتتدرّب.' },
    instructor: {
      name: 'مدرّبة',
      can: 'ترى أيضًا الأسماء والدراجات في حصصها، بعد إضافة بريدها إلى صفحتها في «المدرّبات».',
    },
    staff: {
      name: 'موظفة',
      can: 'تدير الاستوديو: الجدول وبيانات كل المتدرّبات والمبيعات والإعدادات.',
    },
  },
  ownRole: 'هذا حسابكِ. ستفقدين تبويب الاستوديو، ولن تعيده إليكِ إلا موظفة أخرى.',
  deactivate: {
    title: 'إيقاف الحساب',
    message:
      'يُسجَّل خروج <b>{{name}}</b> من كل الأجهزة ولن تستطيع الدخول. <b>تُلغى حجوزاتها القادمة</b> وتُعاد أرصدتها، وتخرج من كل قوائم الانتظار. يمكنكِ إعادة تفعيل حسابها لاحقًا.',
    reasonHint: 'يظهر في ملفها هنا وفي سجل الموظفات.',
    confirm: 'إيقاف',
    done: 'أُوقف حسابها.',
    tag: 'حساب موقوف',
    since: 'أُوقف الحساب في {{date}}',
    inherited: 'أُوقف حساب سابق بهذا البريد ثم حُذف.',
  },
  reactivate: {
    title: 'إعادة تفعيل الحساب',
    message:
      'تستطيع <b>{{name}}</b> الدخول والحجز من جديد بأرصدتها التي لم تنتهِ. لا تعود الحجوزات التي أُلغيت.',
    confirm: 'إعادة التفعيل',
    done: 'يمكنها تسجيل الدخول من جديد.',
  },
  errors: { not_enough_credits: 'هذا أكثر مما تبقّى لديها.' },
} satisfies InArabic<typeof en>
