import { z } from 'zod'

// React Native's template ships this key, so anyone can sign an app with it.
const PUBLIC_DEBUG_KEY = 'FAC61745DC0903786FB9EDE62A962B399F7348F0BB6F899B8332667591033B9C'

export const passkeyEnvironment = {
  APPLE_TEAM_ID: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 letters and digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) =>
      list
        .toUpperCase()
        .replaceAll(':', '')
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .refine(
      (list) => list.every((fingerprint) => /^[A-F\d]{64}$/.test(fingerprint)),
      'must be SHA-256 fingerprints, separated by commas',
    )
    .refine((list) => !list.includes(PUBLIC_DEBUG_KEY), 'must not hold the public debug key')
    .default([]),
}
