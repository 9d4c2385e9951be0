const ACTIVE = `status in ('booked', 'attended')`

/** What must hold of the data, each with a query for the ids of whatever breaks it. */
export const invariants: Record<string, string> = {
  'No bike is booked twice': `
    select class_id from bookings where ${ACTIVE} group by class_id, bike_id having count(*) > 1`,

  'No rider is booked twice': `
    select user_id from bookings where ${ACTIVE} group by class_id, user_id having count(*) > 1`,

  'Every lot equals its ledger': `
    select l.id from credit_lots l
    left join (select lot_id, sum(delta) from ledger group by lot_id) rows on rows.lot_id = l.id
    where l.remaining <> coalesce(rows.sum, 0)`,

  'Every paid order has one lot, and no unpaid order has a live one': `
    select o.id from orders o
    left join credit_lots l on l.order_id = o.id and (o.status = 'paid' or l.voided_at is null)
    group by o.id having count(l.id) <> (o.status = 'paid')::integer`,

  'No cancelled class has an active booking': `
    select id from bookings
    where ${ACTIVE} and class_id in (select id from classes where status = 'cancelled')`,

  'Every credit spent and not returned has its booking': `
    select coalesce(lot_id, credit_lot_id)
    from (select lot_id, -sum(delta) as spent from ledger
      where kind in ('spent', 'returned') group by lot_id) paid
    full join (select credit_lot_id, count(*) as held from bookings
      where paid_with = 'credit' and status not in ('cancelled', 'moved') and not forfeit_returned
      group by credit_lot_id) used on credit_lot_id = lot_id
    where coalesce(spent, 0) <> coalesce(held, 0)`,

  'No rider has two free trials': `
    select user_id from bookings
    where paid_with = 'trial' and status not in ('cancelled', 'moved') and not forfeit_returned
    group by user_id having count(*) > 1`,

  'Nobody waits for a class that she is booked into': `
    select w.id from waitlist_entries w join bookings using (class_id, user_id) where ${ACTIVE}`,

  "Every active booking is on a bike in its class's room": `
    select b.id from bookings b join classes c on c.id = b.class_id join bikes k on k.id = b.bike_id
    where b.${ACTIVE} and k.room_id <> c.room_id`,
}
