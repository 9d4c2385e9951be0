export default {
  title: 'Settings',
  sections: { running: 'Booking and selling', reading: 'What riders read' },
  inEnglish: 'In English',
  inArabic: 'In Arabic',
  arabicHint: 'If you leave this empty, riders see the English.',
  rules: {
    title: 'Booking rules',
    windowIs: 'Cancel {{hours}} before',
    horizonIs: 'Book {{days}} ahead',
    cancelWindowHours: {
      title: 'Free cancelling ends',
      label: 'Hours before the class ({{min}} to {{max}})',
      hint: 'A later cancel forfeits the ride. If you change this, existing bookings get the later of the two deadlines.',
    },
    bookingOpensDays: {
      title: 'Booking opens',
      label: 'Days before the class ({{min}} to {{max}})',
      hint: 'Booking for a 6 PM class opens at 6 PM.',
    },
    maxUpcomingBookings: {
      title: 'Booking limit',
      label: 'Upcoming bookings for one rider ({{min}} to {{max}})',
      hint: 'Waitlists do not count. Lowering it cancels nothing.',
    },
  },
  products: { title: 'Products and prices', detail: 'Single rides, packs and memberships' },
  details: {
    title: 'Studio details',
    missing: 'Add your address and phone number',
    name: 'Name',
    nameAr: 'Name in Arabic',
    address: 'Address',
    addressAr: 'Address in Arabic',
  },
  firstVisitNotes: {
    title: 'First-visit notes',
    detail: 'When to come and what to bring',
    note: 'Tell a new rider when to arrive, where to park and what to bring.',
  },
  privacyText: {
    title: 'Privacy text',
    detail: 'In the app and on your public privacy page',
    note: 'Keep the part about what stays after an account is deleted, and have any change checked against Qatar’s data protection law.',
  },
  waiver: {
    detail: 'Accepted by every rider before she books',
    version: 'Now on version {{version}}',
    note: 'Any change makes a new version, which every rider must accept before her next booking.',
    start: 'Publish a new version',
    ask: 'Publish version {{version}}?',
    consequence:
      '<b>Every rider must accept it on her own phone before her next booking.</b> Until she does, waitlists skip her and the desk cannot book her. Bookings already made stay. This cannot be undone.',
    halfChanged: 'You changed only one language. Riders accept the one that they read.',
    confirm: 'Publish',
    published: 'Version {{version}} is published.',
    overtaken:
      'A colleague has just published a new waiver. Copy your changes, then open it again.',
  },
  errors: { waiver_unchanged: 'The waiver already reads like this.' },
}
