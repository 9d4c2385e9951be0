import { HOUR } from './time'

/** How long before its class a reminder comes, from the server and on the phone alike. */
export const REMINDER_LEAD = 2 * HOUR
