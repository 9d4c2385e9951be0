import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto'
import { isoCBOR } from '@simplewebauthn/server/helpers'

type Ceremony = { options: Record<string, unknown> }
type Quirks = { origin?: string; rpId?: string; verified?: boolean; counter?: number }

const APPLE_AAGUID = Buffer.from('fbfc3007154e4ecc8c0b6e020557d7bd', 'hex')
const [PRESENT, VERIFIED, HAS_KEY] = [0x01, 0x04, 0x40]

/** One ES256 passkey in software, for the cases that a browser will not produce. */
export function createAuthenticator() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const rawId = randomBytes(16)
  const id = rawId.toString('base64url')

  function start(type: string, { options }: Ceremony, quirks: Quirks, flags: number) {
    const { origin = 'http://localhost', rpId = 'localhost', verified = true, counter = 0 } = quirks
    return {
      client: Buffer.from(JSON.stringify({ type, challenge: options.challenge, origin })),
      head: Buffer.concat([
        hash('sha256', rpId, 'buffer'),
        Buffer.from([flags | (verified ? VERIFIED : 0), 0, 0, 0, counter]),
      ]),
    }
  }

  return {
    id,

    create(ceremony: Ceremony, quirks: Quirks = {}) {
      const { client, head } = start('webauthn.create', ceremony, quirks, PRESENT | HAS_KEY)
      const { x = '', y = '' } = publicKey.export({ format: 'jwk' })
      const coseKey = new Map<number, number | Uint8Array>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')],
      ])
      const authData = Buffer.concat([
        head,
        APPLE_AAGUID,
        Buffer.from([0, rawId.length]),
        rawId,
        isoCBOR.encode(coseKey),
      ])
      const attestation = isoCBOR.encode(
        new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData })),
      )
      return {
        id,
        response: {
          clientDataJSON: client.toString('base64url'),
          attestationObject: Buffer.from(attestation).toString('base64url'),
        },
      }
    },

    get(ceremony: Ceremony, quirks: Quirks = {}) {
      const { client, head } = start('webauthn.get', ceremony, quirks, PRESENT)
      const signed = Buffer.concat([head, hash('sha256', client, 'buffer')])
      return {
        id,
        response: {
          clientDataJSON: client.toString('base64url'),
          authenticatorData: head.toString('base64url'),
          signature: sign('sha256', signed, privateKey).toString('base64url'),
        },
      }
    },
  }
}
