import type en from '../en/studio'
import type { InArabic } from '../inArabic'

export default {
  findRider: 'البحث عن متدرّبة',
  manage: 'الإدارة',
  removeQuestion: 'إزالة {{name}}؟',
  menu: {
    Schedule: 'الجدول',
    RiderLookup: 'المتدرّبات',
    Reports: 'التقارير',
    Rooms: 'القاعات والدراجات',
    Instructors: 'المدرّبات',
    Products: 'المنتجات والأسعار',
    ImportRiders: 'استيراد المتدرّبات',
    StaffLog: 'سجل الموظفات',
    StudioSettings: 'الإعدادات',
  },
  figures: {
    classes: 'حصص اليوم',
    booked: 'الدراجات المحجوزة',
    checkedIn: 'الحضور',
  },
  day: {
    riding: 'جارية الآن',
    next: 'الحصة التالية',
    later: 'لاحقًا اليوم',
    tomorrow: 'غدًا',
    earlier: 'سابقًا اليوم',
    none: 'لا حصص اليوم.',
    startsIn_zero: 'تبدأ الآن',
    startsIn_one: 'تبدأ بعد دقيقة',
    startsIn_two: 'تبدأ بعد دقيقتين',
    startsIn_few: 'تبدأ بعد {{count}} دقائق',
    startsIn_many: 'تبدأ بعد {{count}} دقيقة',
    startsIn_other: 'تبدأ بعد {{count}} دقيقة',
  },
  opening: {
    title: 'افتتحي الاستوديو',
    message: 'أربع خطوات قصيرة، ثم تبدأ المتدرّبات بالحجز.',
    progress: 'أنجزتِ {{done}} من {{total}}',
    room: {
      title: 'القاعة',
      detail: 'حدّدي عدد الدراجات والصفوف. تختار كل متدرّبة دراجتها من خريطة القاعة.',
      action: 'رتّبي القاعة',
    },
    instructor: {
      title: 'المدرّبة',
      detail: 'ترى المتدرّبات اسمها وصورتها ونبذتها في كل حصة لها.',
      action: 'أضيفي مدرّبة',
    },
    prices: {
      title: 'الأسعار',
      detail: 'جولة واحدة وباقات وعضوية.',
      action: 'حدّدي الأسعار',
    },
    classes: {
      title: 'الأسبوع الأول',
      detail: 'أضيفي الحصة مرة واحدة، وكرّريها في الأيام التي تختارينها.',
      action: 'أضيفي الحصص',
    },
  },
  nudges: {
    title: 'بانتظاركِ',
    timetable: 'انشري أسبوعًا آخر',
    timetableDetail: 'آخر حصة في الجدول يوم {{day}}.',
    pricesDetail: 'لا يوجد ما تشتريه المتدرّبات بعد.',
    details: 'أضيفي العنوان ورقم الهاتف',
    detailsDetail: 'لتصل المتدرّبات إلى الاستوديو ويتصلن به.',
  },
  errors: {},
} satisfies InArabic<typeof en>
