import waitlist from './bookingsWaitlist'

export default {
  waitlist,
  title: 'Bookings',
  lists: { upcoming: 'Upcoming', waitlist: 'Waitlist', past: 'Past' },
  bike: 'Bike',
  yourBike: 'Bike {{number}}, yours',
  findClass: 'Find a class',
  changeBike: 'Change bike',
  move: 'Move',
  addToCalendar: 'Add to calendar',
  inCalendar: 'In your calendar',
  fromWaitlist: 'From the waitlist',
  checkedIn: 'Checked in',
  deadline: {
    today: 'today at {{time}}',
    free: 'Cancel or move free until {{when}}',
    late: 'Free cancellation ended {{when}}',
    started: 'This class has started',
  },
  noUpcoming: { title: 'No rides booked', message: 'Pick a class and choose your bike.' },
  moving: { title: 'Move to', from: 'From {{name}} · {{when}}' },
  confirmed: {
    booked: "You're booked",
    moved: 'Booking moved',
    paid: {
      credit: 'Paid with 1 credit',
      membership: 'Covered by your membership',
      trial: 'Your free trial',
      moved: 'Moved at no extra charge',
    },
    firstVisit: 'Your first visit',
  },
  cancel: {
    title: 'Cancel this ride?',
    keep: 'Keep my bike',
    confirm: 'Cancel ride',
    free: {
      credit:
        '<b>{{name}} · {{when}}</b>\nYou give up bike {{number}}, and <b>your credit comes back</b>.',
      trial:
        '<b>{{name}} · {{when}}</b>\nYou give up bike {{number}}, and <b>your free ride comes back</b>.',
      membership:
        '<b>{{name}} · {{when}}</b>\nYou give up bike {{number}}. <b>It costs you nothing.</b>',
    },
    late: {
      credit:
        'Free cancellation for {{name}} has ended. If you cancel now, <b>your credit is forfeited</b> and bike {{number}} goes to another rider.',
      trial:
        'Free cancellation for {{name}} has ended. If you cancel now, <b>your free trial is used up</b> and bike {{number}} goes to another rider.',
      membership:
        'Free cancellation for {{name}} has ended. Your membership stays as it is, but <b>this counts as a late cancellation</b> and bike {{number}} goes to another rider.',
    },
    forfeit: {
      credit: 'Cancel and lose 1 credit',
      trial: 'Cancel and lose my trial',
      membership: 'Cancel late',
    },
    refunded: {
      credit: 'Cancelled. Your credit is back.',
      trial: 'Cancelled. Your free ride is back.',
      membership: 'Cancelled.',
    },
    forfeited: {
      credit: 'Cancelled late. The credit is forfeited.',
      trial: 'Cancelled late. Your free trial is used up.',
      membership: 'Cancelled late.',
    },
  },
  past: {
    emptyTitle: 'Your first ride is ahead',
    emptyMessage: 'Your rides, minutes and milestones will add up here. No other rider sees them.',
    rides_one: 'ride',
    rides_other: 'rides',
    nextMilestone: 'next milestone',
    toGo_one: '{{count}} ride to your next milestone',
    toGo_other: '{{count}} rides to your next milestone',
    milestone_one: 'First ride',
    milestone_other: '{{count}} rides',
    outcome: {
      ridden: 'Completed',
      attended: 'Attended',
      moved: 'Moved to another class',
      late_cancelled: 'Cancelled late',
      no_show: 'Missed',
      rider: 'Cancelled',
      staff: 'Cancelled by the studio',
      class_cancelled: 'Class cancelled',
      bike_unavailable: 'Bike out of service',
      order_refunded: 'Cancelled with your refund',
      deactivated: 'Cancelled by the studio',
      account_deleted: 'Cancelled',
    },
    returned: { credit: 'credit returned', trial: 'free ride returned' },
    lost: { credit: 'credit forfeited', trial: 'free trial used' },
  },
  errors: {
    no_credit: 'There is no credit for this class.',
    profile_incomplete: 'The profile needs finishing before a booking.',
    under_age: 'Riders must be 16 or over. The desk can correct a date of birth.',
    waiver_required: 'The waiver needs accepting before a booking.',
    bike_taken: 'Bike just taken – pick another',
    bike_out_of_service: 'Bike out of service – pick another',
    class_cancelled: 'The studio has cancelled this class.',
    class_started: 'This class has already started.',
    booking_not_open: 'Booking for this class is not open yet.',
    already_booked: 'You already have a bike in this class.',
    overlapping_booking: 'You have another class at this time. Move or cancel that one first.',
    booking_limit:
      'You have as many upcoming bookings as the studio allows. Ride or cancel one first.',
    trial_unavailable: 'The free trial is no longer available.',
    booking_not_active: 'This booking has already been cancelled or moved.',
    forfeit_unconfirmed: 'Free cancellation has just ended for this class.',
    move_too_late: 'Free cancellation has ended, so this booking can no longer be moved.',
    membership_ends_first: 'The membership that paid for this booking ends before that class.',
    class_not_full: 'A bike has just come free, so there is no need to wait.',
  },
}
