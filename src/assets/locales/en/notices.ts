export default {
  channel: 'Bookings and reminders',
  inbox: {
    title: 'Inbox',
    new: 'New',
    settings: 'Notification settings',
    emptyTitle: 'Nothing here yet',
    emptyMessage: 'Reminders, waitlist news and changes to your classes will appear here.',
  },
  off: {
    title: 'Notifications are off',
    message: 'Turn them on for a reminder 2 hours before each ride.',
    missed: 'Here is what we would have told you.',
    turnOn: 'Turn on',
    dismiss: 'Dismiss',
  },
  settings: {
    title: 'Notifications',
    optional: 'Your choice',
    always: 'Always sent, and e-mailed too',
    reminders: { label: 'Class reminders', detail: '2 hours before each ride' },
    expiry: { label: 'Expiring credits', detail: '3 days before credits or a membership end' },
    friends: { label: 'Friends', detail: 'Friend requests and invites to a class' },
    waitlist: { label: 'Waitlist', detail: 'A bike came free for you' },
    changes: { label: 'Changes to your rides', detail: 'A cancelled class, or a new time or bike' },
    money: { label: 'Purchases', detail: 'Receipts and refunds' },
  },
  reminder: {
    title: '{{type}} starts at {{time}}',
    body: "You're on bike {{bike}} with {{instructor}}.",
  },
  calendar: {
    title: '{{type}} at Nabda, bike {{bike}}',
    notes:
      'With {{instructor}} at {{time}} Doha time. To cancel or move this ride, open the Nabda app.',
    added: 'Added to your calendar',
    denied: "Allow calendar access in your phone's settings, then try again.",
    failed: 'This ride could not be added. Check that your phone has a calendar set up.',
  },
  errors: {},
}
