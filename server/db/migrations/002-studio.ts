export default `
create table settings (
  only_row boolean primary key default true check (only_row),
  cancel_window_hours integer not null default 12 check (cancel_window_hours >= 0),
  booking_opens_days integer not null default 14 check (booking_opens_days > 0),
  max_upcoming_bookings integer not null default 10 check (max_upcoming_bookings > 0),
  name text not null default 'Nabda',
  name_ar text not null default 'نبضة',
  address text not null default '',
  address_ar text not null default '',
  phone text not null default '',
  first_visit_notes text not null,
  first_visit_notes_ar text not null,
  privacy_text text not null,
  privacy_text_ar text not null
);

create table waivers (
  version integer primary key check (version > 0),
  text text not null,
  text_ar text not null,
  created_at timestamptz not null default now()
);
alter table users add foreign key (waiver_version) references waivers;

insert into settings (first_visit_notes, first_visit_notes_ar, privacy_text, privacy_text_ar) values (
$$Come 15 minutes before your first class and we will fit the bike to you. Bring water and a towel.$$,
$$احضري قبل حصتكِ الأولى بـ 15 دقيقة لنضبط الدراجة على مقاسكِ. أحضري معكِ ماءً ومنشفة.$$,
$$We keep your name, e-mail address, phone number, date of birth, emergency contact, bike settings, bookings and purchases. We use them to run your bookings and to look after you in class. We ask no health questions, show no advertising and sell nothing about you.

Studio staff can see your profile, bookings and credits. An instructor sees only your name and bike in her own classes, and whether it is your first ride. Other riders see your bike only as taken. Friends see your classes only if you turn sharing on. A rider who knows your phone number or friend code can see your first name and last initial.

The App Store or Google Play takes your payment, and we never see your card. If the app fails, a technical report with no personal details goes to Firebase Crashlytics.

You can get a copy of your data, or delete your account, under Account. Deletion removes your personal details. Orders, bookings and credit records stay for our accounts, without your name. We also keep a keyed hash of your e-mail address, which cannot be read back, so that the free trial is given once and a deactivation still holds.$$,
$$نحتفظ باسمكِ وبريدكِ الإلكتروني ورقم هاتفكِ وتاريخ ميلادكِ وجهة الاتصال للطوارئ وإعدادات دراجتكِ وحجوزاتكِ ومشترياتكِ. نستخدمها لإدارة حجوزاتكِ والعناية بكِ أثناء الحصة. لا نطرح أسئلة صحية، ولا نعرض إعلانات، ولا نبيع أي معلومات عنكِ.

تستطيع موظفات الاستوديو الاطلاع على ملفكِ وحجوزاتكِ وأرصدتكِ. لا ترى المدرّبة إلا اسمكِ ودراجتكِ في حصصها، وما إذا كانت جولتكِ الأولى. تظهر دراجتكِ لبقية المتدرّبات محجوزة فقط. لا ترى صديقاتكِ حصصكِ إلا إذا فعّلتِ المشاركة. من تعرف رقم هاتفكِ أو رمز الصداقة الخاص بكِ ترى اسمكِ الأول والحرف الأول من اسم عائلتكِ.

يتولى App Store أو Google Play عملية الدفع، ولا نطّلع على بطاقتكِ أبدًا. إذا تعطل التطبيق يُرسل تقرير تقني خالٍ من البيانات الشخصية إلى Firebase Crashlytics.

يمكنكِ الحصول على نسخة من بياناتكِ أو حذف حسابكِ من «حسابي». يزيل الحذف بياناتكِ الشخصية، وتبقى الطلبات والحجوزات وسجلات الأرصدة لأغراض المحاسبة دون اسمكِ. نحتفظ أيضًا ببصمة مشفّرة بمفتاح لبريدكِ الإلكتروني لا يمكن قراءتها، حتى تُمنح الحصة التجريبية مرة واحدة ويبقى إيقاف الحساب ساريًا.$$
);

insert into waivers (version, text, text_ar) values (1,
$$Indoor cycling is hard exercise, and exercise carries a risk of injury. I choose to take part and accept that risk.

It is for me to judge whether I am fit to ride, and to ask a doctor if I am unsure. If I feel pain, dizzy or unwell, I will stop and tell the instructor.

I will follow the instructor's safety directions and use the bike as I am shown. In an emergency, the studio may call for medical help and reach my emergency contact.

The studio is for women only. I will not photograph or film anyone in it without her permission, and I look after my own belongings.

I understand that a late cancellation or a missed class uses up that ride.$$,
$$ركوب الدراجات الداخلية تمرين شاق، وكل تمرين ينطوي على خطر الإصابة. أشارك باختياري وأقبل هذا الخطر.

أنا المسؤولة عن تقدير لياقتي للمشاركة، وعن استشارة الطبيب إن لم أكن متأكدة. إذا شعرتُ بألم أو دوار أو توعك فسأتوقف وأخبر المدرّبة.

سألتزم بإرشادات السلامة من المدرّبة وأستخدم الدراجة كما يُشرح لي. في حالات الطوارئ يجوز للاستوديو طلب المساعدة الطبية والتواصل مع جهة الاتصال للطوارئ.

الاستوديو للنساء فقط. لن أصوّر أي شخص فيه دون إذنها، وأنا المسؤولة عن متعلقاتي.

أفهم أن الإلغاء المتأخر أو الغياب عن الحصة يُحتسب جولة مستخدمة.$$
);
`
