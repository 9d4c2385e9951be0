export const passkeyErrors = {
  passkey_rejected: [400, 'The passkey could not be verified'],
  passkey_unknown: [404, 'No account has this passkey'],
  passkey_exists: [409, 'This passkey is already added'],
  passkey_limit: [409, 'The limit of passkeys is reached'],
} as const
