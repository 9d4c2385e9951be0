export default {
  brand: 'NABDA',
  footer: 'Nabda · Indoor cycling, for women',
  sign_in: {
    subject: '{{code}} is your Nabda code',
    heading: 'Your sign-in code',
    lead: 'Type this code into the app. It works once, for 10 minutes.',
    note: 'If you did not ask for it, ignore this e-mail. The studio will never ask you for a code.',
  },
  deletion: {
    subject: '{{code}} is your code to delete your Nabda account',
    heading: 'Delete your account?',
    lead: 'Type this code into the deletion page. It works once, for 10 minutes. Deleting cancels your bookings and ends your credits, and cannot be undone.',
    note: 'If you did not ask for this, ignore this e-mail and your account stays as it is.',
  },
}
