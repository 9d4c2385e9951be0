export default {
  title: 'Passkeys',
  one: 'Passkey',
  use: 'Use a passkey',
  empty: 'Sign in without a code',
  explained:
    'A passkey signs you in with your face, fingerprint or screen lock. Those never leave your phone.',
  unsupported: 'This phone cannot make passkeys. You can always sign in with an e-mailed code.',
  add: 'Add a passkey',
  added: 'Passkey added. Use it the next time you sign in.',
  addedOn: 'Added {{date}}',
  usedOn: 'Last used {{date}}',
  unused: 'Not used yet',
  removeTitle: 'Remove this passkey?',
  removeMessage: 'It will no longer sign you in. You can still sign in with an e-mailed code.',
  remove: 'Remove passkey',
  keep: 'Keep it',
  removed: 'Passkey removed.',
  failed: {
    create: 'No passkey was made. This phone may have one already, or may need a screen lock.',
    get: 'No passkey worked on this phone. Sign in with a code, then add one in Account.',
  },
  errors: {
    passkey_rejected: 'That passkey could not be checked. Try again.',
    passkey_unknown: 'That passkey was removed. Sign in with a code instead.',
    passkey_exists: 'That passkey is already added.',
    passkey_limit: 'You have ten passkeys. Remove one first.',
  },
}
