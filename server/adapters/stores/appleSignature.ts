import 'reflect-metadata'
import { X509Certificate } from 'node:crypto'
import * as x509 from '@peculiar/x509'
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose'
import { z } from 'zod'

const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1'
const LEAF_MARK = '1.2.840.113635.100.6.11.1'

const certificate = z.string().transform((der) => new X509Certificate(Buffer.from(der, 'base64')))
const header = z.object({ x5c: z.tuple([certificate, certificate, certificate]) })
const dated = z.looseObject({ signedDate: z.number() })

function isIssuedBy(subject: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey)
}

/** Apple's root also vouches for every developer's certificates. Only the store's have these marks. */
function hasMark(subject: X509Certificate, extension: string): boolean {
  return new x509.X509Certificate(subject.toString()).getExtension(extension) !== null
}

function isInDate({ validFrom, validTo }: X509Certificate, at: number): boolean {
  return Date.parse(validFrom) <= at && at <= Date.parse(validTo)
}

/** The payload of a JWS that the App Store signed, or null. It needs no network. */
export async function readSignedByApple(jws: string, rootFingerprint: string): Promise<unknown> {
  try {
    const { x5c: chain } = header.parse(decodeProtectedHeader(jws))
    const [leaf, intermediate, root] = chain
    const payload = dated.parse(decodeJwt(jws))
    const trusted =
      root.fingerprint256.replaceAll(':', '') === rootFingerprint &&
      isIssuedBy(intermediate, root) &&
      isIssuedBy(leaf, intermediate) &&
      hasMark(intermediate, INTERMEDIATE_MARK) &&
      hasMark(leaf, LEAF_MARK) &&
      chain.every((each) => isInDate(each, payload.signedDate))
    if (!trusted) return null
    await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] })
    return payload
  } catch {
    return null
  }
}
