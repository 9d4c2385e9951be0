export default `
-- Range scans for reports and exports, so that a period's cost does not grow with history.
create index orders_paid on orders (paid_at) where paid_at is not null;
create index orders_refunded on orders (refunded_at) where refunded_at is not null;
create index orders_unpaid on orders (created_at) where paid_at is null;
create index bookings_trials on bookings (starts_at) where paid_with = 'trial';
create index bookings_missed on bookings (starts_at) where status in ('no_show', 'late_cancelled');
create index ledger_created on ledger (created_at, id);
create index staff_log_action on staff_log (action, id);
`
