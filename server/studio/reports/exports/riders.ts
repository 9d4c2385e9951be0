import { sql } from 'kysely'
import { isActive } from '../../../db/fragments'
import type { Database } from '../../../db/connect'
import { formatStudioDate } from '../sharedQueries'
import { generateCsv } from './csv'
import { ROLE_LABELS } from './labels'

function formatAccountStatus(user: { deactivatedAt: Date | null; setUpAt: Date | null }): string {
  if (user.deactivatedAt) return 'Deactivated'
  return user.setUpAt ? 'Active' : 'Not set up'
}

/** Every account that is not deleted, with its balance and ride count as of `now`. */
export function generateRidersCsv({ db, pool }: Database, now: Date): AsyncGenerator<string> {
  const lots = sql<{ balance: number }>`(
    select coalesce(sum(remaining), 0) as balance,
      max(expires_at) filter (where remaining > 0) as credits_expire_at,
      max(expires_at) filter (where unlimited) as membership_ends_at
    from credit_lots where user_id = u.id and expires_at >= ${now} and voided_at is null)`
  const rides = sql<{ count: number }>`(
    select count(*), max(b.starts_at) as latest_at
    from bookings b where b.user_id = u.id and b.ends_at <= ${now} and ${isActive('b')})`
  const query = db
    .selectFrom('users as u')
    .crossJoinLateral(lots.as('lots'))
    .crossJoinLateral(rides.as('rides'))
    .select(['u.id', 'u.email', 'u.firstName', 'u.lastName', 'u.phone', 'u.dob', 'u.role'])
    .select(['u.emergencyContact', 'u.deactivatedAt', 'u.setUpAt', 'u.earlierRides'])
    .select([
      'lots.balance',
      'rides.count as rideCount',
      formatStudioDate('lots.credits_expire_at').as('creditsExpireOn'),
      formatStudioDate('lots.membership_ends_at').as('membershipEndsOn'),
      formatStudioDate('rides.latest_at').as('lastRideOn'),
      formatStudioDate('u.created_at').as('joinedOn'),
      formatStudioDate('u.waiver_accepted_at').as('waiverAcceptedOn'),
    ])
    .where('u.deletedAt', 'is', null)
    .orderBy('u.email')
  return generateCsv(pool, query.compile(), {
    'E-mail': (row) => row.email,
    'First name': (row) => row.firstName,
    'Last name': (row) => row.lastName,
    Phone: (row) => row.phone,
    'Date of birth': (row) => row.dob,
    'Emergency contact': (row) => row.emergencyContact,
    Credits: (row) => row.balance,
    'Credits expire': (row) => row.creditsExpireOn,
    'Membership until': (row) => row.membershipEndsOn,
    Rides: (row) => row.earlierRides + row.rideCount,
    'Last ride': (row) => row.lastRideOn,
    Role: (row) => ROLE_LABELS[row.role],
    Status: formatAccountStatus,
    Joined: (row) => row.joinedOn,
    'Waiver accepted': (row) => row.waiverAcceptedOn,
    'Rider ID': (row) => row.id,
  })
}
