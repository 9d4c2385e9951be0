import type { User } from '@nabda/core/contract/account'
import type { SignedIn } from '@nabda/core/contract/auth'
import { defaultNoticeSettings } from '@nabda/core/contract/notices'
import { Refusal } from '../../server/refusal'
import { type FakeRoutes, type FakeState, newId, settings } from './state'

function newUser(state: FakeState, email: string): User {
  const user: User = {
    id: newId(),
    role: 'rider',
    email,
    ...{ firstName: null, lastName: null, phone: null, dob: null, emergencyContact: null },
    ...{ womanConfirmed: false, waiverAcceptedAt: null, waiverVersion: null, waiverCurrent: false },
    ...{
      ownShoes: false,
      shoeSize: null,
      saddleHeight: '',
      saddleDistance: '',
      handlebarHeight: '',
    },
    trialUsed: false,
    friendCode: `F${newId().slice(0, 7).toUpperCase()}`,
    shareBookings: false,
    language: 'en',
    favouriteBikeIds: [],
    createdAt: state.now,
  }
  state.users.push(user)
  return user
}

export function signIn(state: FakeState, email: string): SignedIn {
  const user = state.users.find((known) => known.email === email) ?? newUser(state, email)
  const token = newId()
  state.sessions.set(token, user)
  return { token, user }
}

export const accountRoutes = {
  checkHealth: () => ({ status: 'ok' }),
  requestCode: (state, { body }) => {
    state.codes.set(body.email, String(Math.floor(Math.random() * 1e6)).padStart(6, '0'))
  },
  verifyCode: (state, { body }) => {
    if (state.codes.get(body.email) !== body.code)
      throw new Refusal('wrong_code', undefined, 'code')
    state.codes.delete(body.email)
    return signIn(state, body.email)
  },
  signOut: (state, _, me) => {
    for (const [token, user] of state.sessions) if (user === me) state.sessions.delete(token)
  },
  readMe: (_state, _input, me) => me,
  updateMe: (_, { body }, me) => Object.assign(me, body),
  readWaiver: () => ({ version: 1, text: 'I ride at my own risk.', textAr: '' }),
  acceptWaiver: (state, _, me) =>
    Object.assign(me, { waiverVersion: 1, waiverAcceptedAt: state.now, waiverCurrent: true }),
  readStudioInfo: () => ({
    ...settings,
    ...{ name: 'Nabda', nameAr: 'نبضة', address: '', addressAr: '', phone: '' },
    ...{ firstVisitNotes: '', firstVisitNotesAr: '', privacyText: '', privacyTextAr: '' },
  }),
  listNotices: () => ({ notifications: [], unread: 0, cursor: null }),
  readNoticeSettings: () => defaultNoticeSettings,
} satisfies FakeRoutes
