export const rosterErrors = {
  no_show_too_early: [409, 'A no-show can be marked from 5 minutes before the start'],
  already_checked_in: [409, 'She is checked in. Undo that first'],
  forfeit_already_returned: [409, 'The forfeit has already been returned'],
  no_forfeit: [409, 'Nothing was forfeited on this booking'],
  class_is_over: [409, 'The class is over'],
} as const
