import type { Studio } from './studio'

export type RouteFixture = Awaited<ReturnType<typeof createRouteFixture>>

/** Creates one row of each entity, so that generated requests do not all end in 404. */
export async function createRouteFixture(studio: Studio) {
  const staff = await studio.addRider({ role: 'staff' })
  const owner = await studio.addRider({ firstName: 'Zubaida', email: 'zubaida@example.com' })
  const friend = await studio.addRider()
  const requester = await studio.addRider()
  const session = await studio.addClass()
  const substitute = await studio.addInstructor()
  const product = await staff.call('createProduct', {
    body: { name: '5-pack', kind: 'pack', credits: 5, priceQar: '450', validityDays: 60 },
  })
  const order = await staff.call('sellAtDesk', {
    params: owner,
    body: { productId: product.id, method: 'cash' },
  })
  await studio.befriend(owner, friend)
  const invite = await friend.call('sendInvite', { params: session, body: { toUserId: owner.id } })
  const friendRequest = await requester.call('requestFriend', {
    body: { friendCode: owner.user.friendCode },
  })
  const booking = await owner.book(session)
  const { classId, bikeId } = session.seat(2)
  const { roomId, instructorId } = session
  const ownedIds = [booking.id, order.id, invite.id, friendRequest.id]

  return {
    owner,
    /** Ids of the rows that belong to `owner`. */
    ownedIds,
    allIds: [classId, roomId, instructorId, bikeId, product.id, owner.id, ...ownedIds],
    /** Valid values by field name, for fields whose JSON Schema type is not specific enough. */
    fieldValues: {
      classId,
      bikeId,
      roomId,
      instructorId,
      substituteId: substitute.id,
      productId: product.id,
      riderId: friend.id,
      toUserId: friend.id,
      email: 'someone@example.com',
      phone: '55123456',
      code: '123456',
      friendCode: 'ABCD2345',
      dob: '1995-04-12',
      from: '2027-03-01',
      to: '2027-03-02',
      source: '2027-03-01',
      target: '2027-03-08',
      expiresOn: '2027-03-01',
      startsAt: '2027-04-01T10:00:00Z',
      outUntil: '2027-04-01T10:00:00Z',
      time: '10:00',
      priceQar: '450.00',
      amountQar: '450.00',
      markers: [],
      durationMin: 45,
      shoeSize: 38,
    },
  }
}
