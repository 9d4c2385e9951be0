export const authErrors = {
  wrong_code: [400, 'code: is wrong or has expired'],
  account_deactivated: [403, 'This account is deactivated. Contact the studio'],
  mail_unavailable: [503, 'The code could not be sent. Try again'],
} as const
